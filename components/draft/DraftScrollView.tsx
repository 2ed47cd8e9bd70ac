import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface DraftScrollViewProps {
    /** Blocks touches. Set it during a save, which would not include a change made meanwhile. */
    isDisabled: boolean;
    children: ReactNode;
}

export function DraftScrollView({ isDisabled, children }: DraftScrollViewProps) {
    return (
        <ScrollView contentContainerClassName="items-center p-4" keyboardShouldPersistTaps="handled">
            <View
                // A change of `pointerEvents` would otherwise reparent the native inputs, which ends their focus.
                collapsable={false}
                className="w-full max-w-form gap-4"
                style={{ pointerEvents: isDisabled ? "none" : "auto" }}
            >
                {children}
            </View>
        </ScrollView>
    );
}
