import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Covers its parent. It has a gesture because on Android gesture-handler skips a transparent view without one. */
export function TouchBlocker() {
    return (
        <GestureDetector gesture={Gesture.Tap()}>
            <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />
        </GestureDetector>
    );
}
