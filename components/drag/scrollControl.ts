import { useMemo } from "react";
import type { ScrollView } from "react-native";
import { scrollTo, useAnimatedRef, useSharedValue, type AnimatedRef, type SharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { clampNumber, getAutoScrollVelocity, type Point, type Rect } from "./geometry";

/** How long a scroll event may take to pass through the JS thread. */
const SCROLL_EVENT_DELAY_MS = 100;

/** Gives the UI thread a scroll view and its offset. The view's owner passes scroll events to `recordScrollOffset`. */
export interface ScrollControl {
    scrollRef: AnimatedRef<ScrollView>;
    offset: SharedValue<number>;
    lastAutoScrollTimeMs: SharedValue<number>;
}

export function useScrollControl(): ScrollControl {
    const scrollRef = useAnimatedRef<ScrollView>();
    const offset = useSharedValue(0);
    const lastAutoScrollTimeMs = useSharedValue(-Infinity);
    return useMemo(() => ({ scrollRef, offset, lastAutoScrollTimeMs }), [scrollRef, offset, lastAutoScrollTimeMs]);
}

/** The events that auto-scroll causes are ignored: they arrive late, and would set the offset back. */
export function recordScrollOffset({ offset, lastAutoScrollTimeMs }: ScrollControl, eventOffset: number): void {
    scheduleOnUI(() => {
        "worklet";
        if (performance.now() - lastAutoScrollTimeMs.get() > SCROLL_EVENT_DELAY_MS) offset.set(eventOffset);
    });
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
    if (distance === 0 || offset === control.offset.get()) return;

    control.offset.set(offset);
    control.lastAutoScrollTimeMs.set(performance.now());
    scrollTo(control.scrollRef, axis === "x" ? offset : 0, axis === "y" ? offset : 0, false);
}
