import { useState, type CSSProperties } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { PagerProps } from "@/services/types";

const TOUCH_SLOP_PX = 16;
const PAGE_CHANGE_DISTANCE_PX = 50;

// Unlike "hidden", "clip" cannot be scrolled by focus or by scrollIntoView.
const VIEWPORT_STYLE: CSSProperties = { position: "absolute", inset: 0, overflow: "clip" };
const PAGE_STYLE: CSSProperties = { display: "flex", flexDirection: "column", flex: "0 0 100%", minWidth: 0 };

export function Pager({ pageIndex, onPageIndexChange, isSwipeEnabled, children }: PagerProps) {
    const [dragOffset, setDragOffset] = useState(0);

    const swipe = Gesture.Pan()
        .runOnJS(true)
        .enabled(isSwipeEnabled)
        .activeOffsetX([-TOUCH_SLOP_PX, TOUCH_SLOP_PX])
        .onUpdate(({ translationX }) => setDragOffset(translationX))
        .onEnd(({ translationX }, isSuccessful) => {
            if (!isSuccessful || Math.abs(translationX) < PAGE_CHANGE_DISTANCE_PX) return;
            const nextIndex = pageIndex - Math.sign(translationX);
            if (nextIndex >= 0 && nextIndex < children.length) onPageIndexChange(nextIndex);
        })
        .onFinalize(() => setDragOffset(0));

    const trackStyle: CSSProperties = {
        display: "flex",
        height: "100%",
        transform: `translateX(calc(${-100 * pageIndex}% + ${dragOffset}px))`,
        transition: dragOffset === 0 ? "transform 200ms" : "none",
    };

    return (
        <GestureDetector gesture={swipe}>
            <View style={{ flex: 1 }}>
                <div style={VIEWPORT_STYLE}>
                    <div style={trackStyle}>
                        {children.map((page, index) => (
                            <div
                                key={page.key}
                                style={PAGE_STYLE}
                                inert={index !== pageIndex}
                                aria-hidden={index !== pageIndex}
                            >
                                {page}
                            </div>
                        ))}
                    </div>
                </div>
            </View>
        </GestureDetector>
    );
}
