import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, type ComposedGesture } from "react-native-gesture-handler";
import { useFrameCallback, type FrameInfo } from "react-native-reanimated";

function FrameLoop({ onFrame }: { onFrame: (frame: FrameInfo) => void }) {
    useFrameCallback(onFrame);
    return null;
}

/** `useDrag` provides these as `areaProps`. */
interface DragAreaProps {
    gesture: ComposedGesture;
    /** A worklet. Null between drags. */
    onFrame: ((frame: FrameInfo) => void) | null;
    children: ReactNode;
}

/** The gesture is attached to this container and not to the items, which a list recycles during auto-scroll. */
export function DragArea({ gesture, onFrame, children }: DragAreaProps) {
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} className="flex-1 overflow-hidden">
                {children}
                {onFrame && <FrameLoop onFrame={onFrame} />}
            </View>
        </GestureDetector>
    );
}
