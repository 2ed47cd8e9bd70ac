import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { Rect } from "./geometry";
import type { DragPointers } from "./useDrag";

interface DragOverlayProps {
    pointers: SharedValue<DragPointers>;
    /** The frame of `children` before the finger moves. */
    startRect: Rect;
    isVerticalOnly?: boolean;
    children: ReactNode;
}

/** Moves `children` with the finger. It covers the DragArea, so a second finger presses and scrolls nothing. */
export function DragOverlay({ pointers, startRect, isVerticalOnly = false, children }: DragOverlayProps) {
    const { x, y, width, height } = startRect;
    const animatedStyle = useAnimatedStyle(() => {
        const { start, current } = pointers.get();
        return {
            transform: [{ translateX: isVerticalOnly ? 0 : current.x - start.x }, { translateY: current.y - start.y }],
        };
    });

    return (
        <View testID="drag-overlay" aria-hidden collapsable={false} className="absolute inset-0">
            <Animated.View
                style={[{ position: "absolute", left: x, top: y, width, height, pointerEvents: "none" }, animatedStyle]}
            >
                {children}
            </Animated.View>
        </View>
    );
}
