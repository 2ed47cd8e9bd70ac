import type { Locator, Page } from "@playwright/test";

export interface Point {
    x: number;
    y: number;
}

/** A locator stands for the centre of its element. */
export type TouchTarget = Locator | Point;

const MOVE_STEP_PX = 20;

export async function getPoint(target: TouchTarget): Promise<Point> {
    if ("x" in target) return target;

    const box = await target.boundingBox();
    if (!box) throw new Error(`getPoint: ${target} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Waits for the end of the cooldown in which the app ignores the second tap of a double tap. */
export function waitUntilTouchable(page: Page): Promise<void> {
    return page.getByTestId("touch-blocker").filter({ visible: true }).first().waitFor({ state: "hidden" });
}

/** Like `getPoint`, but first scrolls the element into view and waits until it is still and accepts touches. */
export async function getStablePoint(target: TouchTarget): Promise<Point> {
    if ("x" in target) return target;

    await target.scrollIntoViewIfNeeded();
    await waitUntilTouchable(target.page());
    return getPoint(target);
}

/** Lists evenly spaced points after `from`, ending at `to`. */
export function interpolatePoints(from: Point, to: Point): Point[] {
    const stepCount = Math.max(2, Math.floor(Math.hypot(to.x - from.x, to.y - from.y) / MOVE_STEP_PX));
    return Array.from({ length: stepCount }, (_, index) => ({
        x: from.x + ((to.x - from.x) * (index + 1)) / stepCount,
        y: from.y + ((to.y - from.y) * (index + 1)) / stepCount,
    }));
}

/**
 * Sends real touch events through the Chrome DevTools Protocol. `fingerId` is any integer that identifies a finger.
 * A method that takes a `Point` sends its event synchronously and resolves once the page has handled it.
 */
export async function createTouchscreen(page: Page) {
    const session = await page.context().newCDPSession(page);
    const pointByFingerId = new Map<number, Point>();

    function getFingerPoint(fingerId: number): Point {
        const point = pointByFingerId.get(fingerId);
        if (!point) throw new Error(`fingerId ${fingerId} is not pressed`);
        return point;
    }

    async function setFingerPoint(type: "touchStart" | "touchMove", fingerId: number, point: Point) {
        pointByFingerId.set(fingerId, point);
        const touchPoints = Array.from(pointByFingerId, ([id, { x, y }]) => ({ id, x, y }));
        await session.send("Input.dispatchTouchEvent", { type, touchPoints });
    }

    return {
        pressFinger: (fingerId: number, point: Point) => setFingerPoint("touchStart", fingerId, point),

        /** Sends a single move event. */
        moveFinger: (fingerId: number, point: Point) => setFingerPoint("touchMove", fingerId, point),

        /** Moves to `target` along a straight line, in several events. */
        async dragFinger(fingerId: number, target: TouchTarget) {
            for (const point of interpolatePoints(getFingerPoint(fingerId), await getPoint(target))) {
                await setFingerPoint("touchMove", fingerId, point);
            }
        },

        async releaseFinger(fingerId: number) {
            const touchPoints = [{ id: fingerId, ...getFingerPoint(fingerId) }];
            pointByFingerId.delete(fingerId);
            await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints });
        },

        /** Cancels every finger, as the system does for an incoming call. */
        async cancelTouches() {
            pointByFingerId.clear();
            await session.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
        },
    };
}

export type Touchscreen = Awaited<ReturnType<typeof createTouchscreen>>;
