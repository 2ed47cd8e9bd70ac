import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

interface FormGroupProps {
    title?: string;
    children: ReactNode;
}

/** A white group on the screen's background. */
export function FormGroup({ title, children }: FormGroupProps) {
    return (
        <View className="gap-1">
            {title !== undefined && (
                <AppText role="heading" variant="footnote" color="secondaryText" className="px-4">
                    {title}
                </AppText>
            )}
            <View className="overflow-hidden rounded-group bg-surface">
                {/* The negative margin clips the separator of the last row. */}
                <View className="-mb-px">{children}</View>
            </View>
        </View>
    );
}
