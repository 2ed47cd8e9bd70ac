import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, type ComposedGesture } from "react-native-gesture-handler";

/** The gesture is attached to this container and not to the items, which a list recycles during auto-scroll. */
export function DragArea({ gesture, children }: { gesture: ComposedGesture; children: ReactNode }) {
    return (
        <GestureDetector gesture={gesture}>
            <View testID="drag-area" collapsable={false} className="flex-1 overflow-hidden">
                {children}
            </View>
        </GestureDetector>
    );
}
