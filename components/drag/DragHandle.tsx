import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";

export const DRAG_HANDLE_WIDTH = 56;

/** Marks the end of a row, where `createHandlePan` starts a drag. */
export function DragHandle() {
    return (
        <View
            testID="drag-handle"
            className="items-center justify-center self-stretch"
            style={{ width: DRAG_HANDLE_WIDTH }}
        >
            <Icon name="reorder-three" size={28} color="secondaryText" />
        </View>
    );
}
