import type { ReactNode } from "react";
import { View } from "react-native";
import { FormScrollView } from "@/components/layout/FormScrollView";

interface DraftScrollViewProps {
    /** Blocks touches. Set it during a save, which would not include a change made meanwhile. */
    isDisabled: boolean;
    children: ReactNode;
}

export function DraftScrollView({ isDisabled, children }: DraftScrollViewProps) {
    return (
        <FormScrollView contentContainerClassName="items-center p-4">
            <View
                // A change of `pointerEvents` would otherwise reparent the native inputs, which ends their focus.
                collapsable={false}
                className="w-full max-w-form gap-4"
                style={{ pointerEvents: isDisabled ? "none" : "auto" }}
            >
                {children}
            </View>
        </FormScrollView>
    );
}
