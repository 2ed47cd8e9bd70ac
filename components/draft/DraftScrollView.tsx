import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface DraftScrollViewProps {
    /** Blocks touches, since a change made during a save would be lost. */
    isSaving: boolean;
    children: ReactNode;
}

export function DraftScrollView({ isSaving, children }: DraftScrollViewProps) {
    return (
        <ScrollView contentContainerClassName="items-center p-4" keyboardShouldPersistTaps="handled">
            <View className="w-full max-w-form gap-4" style={{ pointerEvents: isSaving ? "none" : "auto" }}>
                {children}
            </View>
        </ScrollView>
    );
}
