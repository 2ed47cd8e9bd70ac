import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSetting } from "@/hooks/useStores";

interface LongPressViewProps {
    onLongPress: () => void;
    children: ReactNode;
}

/**
 * Times the press natively, so a busy JS thread cannot turn a tap into a long press. On activation gesture-handler
 * cancels the press of a Pressable in `children`.
 */
export function LongPressView({ onLongPress, children }: LongPressViewProps) {
    const durationMs = useSetting("longPressDurationMs");
    const longPress = Gesture.LongPress().minDuration(durationMs).runOnJS(true).onStart(onLongPress);

    return (
        <GestureDetector gesture={longPress}>
            <View collapsable={false}>{children}</View>
        </GestureDetector>
    );
}
