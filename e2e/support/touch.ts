import type { Page } from "@playwright/test";
import {
    createTouchscreen,
    getStablePoint,
    interpolatePoints,
    type Touchscreen,
    type TouchTarget,
} from "./touchscreen";

export { createTouchscreen, getPoint } from "./touchscreen";

/** The finger that every gesture in this file uses. */
export const PRIMARY_FINGER_ID = 0;

const DEFAULT_LONG_PRESS_MS = 700;

// Events in one Promise.all are sent without waiting for the page, so a busy machine cannot turn them into a long press.

export async function tapTarget(page: Page, target: TouchTarget) {
    const point = await getStablePoint(target);
    const touchscreen = await createTouchscreen(page);
    await Promise.all([
        touchscreen.pressFinger(PRIMARY_FINGER_ID, point),
        touchscreen.releaseFinger(PRIMARY_FINGER_ID),
    ]);
}

export async function doubleTap(page: Page, target: TouchTarget) {
    const point = await getStablePoint(target);
    const touchscreen = await createTouchscreen(page);
    await Promise.all([
        touchscreen.pressFinger(PRIMARY_FINGER_ID, point),
        touchscreen.releaseFinger(PRIMARY_FINGER_ID),
        touchscreen.pressFinger(PRIMARY_FINGER_ID, point),
        touchscreen.releaseFinger(PRIMARY_FINGER_ID),
    ]);
}

/** Moves a finger from `target` by `dx` and `dy` pixels. A vertical swipe scrolls. */
export async function swipeTarget(page: Page, target: TouchTarget, { dx = 0, dy = 0 }) {
    const start = await getStablePoint(target);
    const [firstPoint = start, ...remainingPoints] = interpolatePoints(start, { x: start.x + dx, y: start.y + dy });
    const touchscreen = await createTouchscreen(page);
    await Promise.all([
        touchscreen.pressFinger(PRIMARY_FINGER_ID, start),
        touchscreen.moveFinger(PRIMARY_FINGER_ID, firstPoint),
    ]);
    for (const point of remainingPoints) await touchscreen.moveFinger(PRIMARY_FINGER_ID, point);
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
}

/** Leaves the primary finger pressed. Continue the gesture on the returned touchscreen. */
export async function startLongPress(
    page: Page,
    target: TouchTarget,
    durationMs = DEFAULT_LONG_PRESS_MS,
): Promise<Touchscreen> {
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFinger(PRIMARY_FINGER_ID, await getStablePoint(target));
    // A timer in the page fires after the app's long-press timer, however busy the machine is.
    await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), durationMs);
    return touchscreen;
}

export async function longPress(page: Page, target: TouchTarget, durationMs = DEFAULT_LONG_PRESS_MS) {
    const touchscreen = await startLongPress(page, target, durationMs);
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
}

/** Drops at the last waypoint. Each one is located just before the move to it, so it may appear during the drag. */
export async function longPressDrag(page: Page, source: TouchTarget, ...waypoints: TouchTarget[]) {
    const touchscreen = await startLongPress(page, source);
    for (const waypoint of waypoints) await touchscreen.dragFinger(PRIMARY_FINGER_ID, waypoint);
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
}
