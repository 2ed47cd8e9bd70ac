import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";

/** Equal to Android's scroll slop, so a movement flatter than 45 degrees swipes and a steeper one scrolls. */
const ACTIVATION_DISTANCE = 8;
/** A touch that moves this far vertically before activation is not a swipe. */
const MAX_VERTICAL_DISTANCE = 24;
/** Only the distance counts, not the velocity, so a slow swipe is accepted. */
const MIN_SWIPE_DISTANCE = 56;

interface SwipeViewProps {
    direction: "left" | "right";
    /** Identifies the gesture in tests. */
    testID: string;
    /** Identifies the item that a recycled view shows. A swipe during which it changes is discarded. */
    recyclingKey?: string | number;
    isDisabled?: boolean;
    /** Fills the view underneath the children, and is visible only during a swipe. */
    background?: ReactNode;
    /** Called when the finger lifts. */
    onSwipe: () => void;
    children: ReactNode;
}

/** The children follow the finger on the UI thread, without a render, and always slide back. */
export function SwipeView({
    direction,
    testID,
    recyclingKey,
    isDisabled,
    background,
    onSwipe,
    children,
}: SwipeViewProps) {
    const sign = direction === "right" ? 1 : -1;
    const distance = useSharedValue(0);
    const keyAtTouchDown = useSharedValue(recyclingKey);

    const pan = Gesture.Pan()
        .withTestId(testID)
        .enabled(!isDisabled)
        .activeOffsetX(sign * ACTIVATION_DISTANCE)
        .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
        // Android otherwise follows only the last finger, which may be resting.
        .averageTouches(true)
        .onBegin(() => keyAtTouchDown.set(recyclingKey))
        .onUpdate((event) => distance.set(Math.max(0, sign * event.translationX)))
        .onEnd((event, isSuccessful) => {
            const isSameItem = keyAtTouchDown.get() === recyclingKey;
            if (isSuccessful && isSameItem && sign * event.translationX >= MIN_SWIPE_DISTANCE) scheduleOnRN(onSwipe);
        })
        .onFinalize(() => distance.set(withTiming(0, { duration: ANIMATION_DURATION_MS })));

    const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }));
    const backgroundStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, distance.get() / MIN_SWIPE_DISTANCE) }));

    return (
        <GestureDetector gesture={pan}>
            <View collapsable={false}>
                {background !== undefined && (
                    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backgroundStyle]}>
                        {background}
                    </Animated.View>
                )}
                <Animated.View style={contentStyle}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
