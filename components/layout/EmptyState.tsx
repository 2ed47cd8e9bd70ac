import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    /** The buttons that resolve the state. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    return (
        <ScrollView
            contentContainerClassName="grow items-center justify-center p-6"
            keyboardShouldPersistTaps="handled"
        >
            <View className="w-full max-w-dialog items-center gap-2">
                <Icon name={icon} size={64} color="disabled" />
                <AppText role="heading" variant="title2" className="text-center">
                    {title}
                </AppText>
                {message !== undefined && (
                    <AppText variant="subhead" color="secondaryText" className="text-center">
                        {message}
                    </AppText>
                )}
                <View className="mt-3 gap-3 self-stretch">{children}</View>
            </View>
        </ScrollView>
    );
}
