import { Gesture, type PanGesture } from "react-native-gesture-handler";
import type { Rect } from "./geometry";

/** For lists in which a long press has no other meaning. */
export const DRAG_LONG_PRESS_MS = 250;
/** Below the distance at which a native scroll view claims a touch: 8 on Android and 10 on iOS. */
const HANDLE_ACTIVATION_DISTANCE = 4;
const PULL_ACTIVATION_DISTANCE = 8;
/** A touch that moves this far along the other axis first is a scroll or a swipe. */
const CROSS_AXIS_FAILURE_DISTANCE = 24;

/** The pan ignores touches that start outside `rect`, so the controls there keep their long presses. */
function createPan({ x, y, width, height }: Rect): PanGesture {
    return Gesture.Pan().hitSlop({ left: -x, top: -y, width, height });
}

/** Starts a drag after a hold in `rect`. Moving earlier leaves the touch to the scroll view or the pager. */
export function createLongPressPan(rect: Rect, longPressDurationMs: number): PanGesture {
    return createPan(rect).activateAfterLongPress(longPressDurationMs);
}

/** Starts a drag without a hold. Nothing in `rect` may scroll along `axis`. */
export function createPullPan(rect: Rect, axis: "x" | "y", distance = PULL_ACTIVATION_DISTANCE): PanGesture {
    const activeRange: [number, number] = [-distance, distance];
    const failRange: [number, number] = [-CROSS_AXIS_FAILURE_DISTANCE, CROSS_AXIS_FAILURE_DISTANCE];
    return axis === "x"
        ? createPan(rect).activeOffsetX(activeRange).failOffsetY(failRange)
        : createPan(rect).activeOffsetY(activeRange).failOffsetX(failRange);
}

/** Starts a drag in the last `width` points of each row, before the list can scroll. */
export function createHandlePan(listRect: Rect, width: number): PanGesture {
    const handlesRect = { ...listRect, x: listRect.x + listRect.width - width, width };
    return createPullPan(handlesRect, "y", HANDLE_ACTIVATION_DISTANCE);
}
