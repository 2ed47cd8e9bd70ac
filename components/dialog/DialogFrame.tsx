import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { AppText } from "@/components/text/AppText";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useScreenReaderFocus } from "@/hooks/useScreenReaderFocus";
import { GUTTER } from "@/theme/metrics";

interface DialogFrameProps {
    title: string;
    message?: string;
    /** A sheet sits at the bottom and closes on a tap outside it. */
    isSheet?: boolean;
    onCancel: () => void;
    children: ReactNode;
}

export function DialogFrame({ title, message, isSheet, onCancel, children }: DialogFrameProps) {
    const insets = useSafeAreaInsets();
    const titleRef = useScreenReaderFocus();
    useHardwareBack(onCancel);

    return (
        <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            onAccessibilityEscape={onCancel}
            className={`absolute inset-0 items-center bg-scrim px-4 ${isSheet ? "justify-end" : "justify-center"}`}
            style={{ paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER }}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                className="absolute inset-0"
                onPress={isSheet ? onCancel : undefined}
            />
            <View className="w-full max-w-dialog shrink overflow-hidden rounded-sheet bg-surface">
                <FormScrollView bounces={false}>
                    <View className="gap-2 px-5 pb-4 pt-5">
                        <AppText ref={titleRef} accessible role="heading" variant="title3" className="text-center">
                            {title}
                        </AppText>
                        {message !== undefined && (
                            <AppText variant="subhead" color="secondaryText" className="text-center">
                                {message}
                            </AppText>
                        )}
                    </View>
                    {children}
                </FormScrollView>
            </View>
        </View>
    );
}
