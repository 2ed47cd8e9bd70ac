import { useMemo } from "react";
import type { ScrollView } from "react-native";
import { scrollTo, useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from "react-native-reanimated";
import { clampNumber, getAutoScrollVelocity, type Point, type Rect } from "./geometry";

/**
 * Gives the UI thread a scroll view and its offset. The view's owner copies scroll events to `offset`, except during a
 * drag: auto-scroll sets it then, and the events, which arrive later, would set it back.
 */
export interface ScrollControl {
    scrollRef: AnimatedRef<ScrollView>;
    offset: SharedValue<number>;
}

export function useScrollControl(): ScrollControl {
    const scrollRef = useAnimatedRef<ScrollView>();
    const offset = useSharedValue(0);
    return useMemo(() => ({ scrollRef, offset }), [scrollRef, offset]);
}

export interface AutoScrollArea {
    control: ScrollControl;
    axis: "x" | "y";
    rect: Rect;
    contentLength: number;
}

/** Scrolls for one frame when `point` is near an edge of the area. */
export function applyAutoScroll(area: AutoScrollArea, point: Point, frameDurationMs: number): void {
    "worklet";
    const { control, axis, rect, contentLength } = area;
    const viewportLength = axis === "x" ? rect.width : rect.height;
    const distance = (getAutoScrollVelocity(point[axis] - rect[axis], viewportLength) * frameDurationMs) / 1000;
    const offset = clampNumber(control.offset.get() + distance, 0, contentLength - viewportLength);
    if (offset === control.offset.get()) return;

    control.offset.set(offset);
    scrollTo(control.scrollRef, axis === "x" ? offset : 0, axis === "y" ? offset : 0, false);
}
