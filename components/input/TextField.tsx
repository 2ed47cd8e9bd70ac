import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors } from "@/theme/colors";
import { MAX_FONT_SCALE } from "@/theme/metrics";

/** `value` and `maxLength` are excluded because both disturb Japanese text composition on iOS. */
export interface TextFieldProps extends Omit<TextInputProps, "value" | "maxLength"> {
    ref?: Ref<TextInput>;
    label: string;
    /** The label stays available to screen readers. */
    isLabelHidden?: boolean;
    errorMessage?: string;
}

export function TextField({ label, isLabelHidden, errorMessage, ...inputProps }: TextFieldProps) {
    useAnnouncement(errorMessage);

    return (
        <View className="gap-1">
            {!isLabelHidden && (
                <AppText aria-hidden variant="footnote" color="secondaryText">
                    {label}
                </AppText>
            )}
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.secondaryText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                disableFullscreenUI
                className={`min-h-12 rounded-card border bg-background px-3 py-2 text-[17px] text-text ${errorMessage ? "border-danger" : "border-separator"}`}
                {...inputProps}
            />
            {errorMessage !== undefined && (
                <AppText variant="footnote" color="danger">
                    {errorMessage}
                </AppText>
            )}
        </View>
    );
}
