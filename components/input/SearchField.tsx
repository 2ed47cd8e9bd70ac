import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { colors } from "@/theme/colors";
import { MAX_FONT_SCALE } from "@/theme/metrics";

interface SearchFieldProps {
    label: string;
    /** Decides whether the clear button shows. The input is uncontrolled and starts empty. */
    query: string;
    autoFocus?: boolean;
    onQueryChange: (query: string) => void;
}

export function SearchField({ label, query, autoFocus, onQueryChange }: SearchFieldProps) {
    const { t } = useTranslation();
    const inputRef = useRef<TextInput>(null);

    function clearQuery(): void {
        inputRef.current?.clear();
        onQueryChange("");
    }

    return (
        <View className="flex-row items-center gap-2 rounded-card bg-background pl-3">
            <Icon name="search" size={20} color="secondaryText" />
            <TextInput
                ref={inputRef}
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.secondaryText}
                autoFocus={autoFocus}
                autoCapitalize="none"
                returnKeyType="search"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                disableFullscreenUI
                onChangeText={onQueryChange}
                className="min-h-12 min-w-0 flex-1 text-[17px] text-text"
            />
            {query !== "" && (
                <IconButton
                    label={t("common.clearSearch")}
                    icon="close-circle"
                    color="secondaryText"
                    onPress={clearQuery}
                />
            )}
        </View>
    );
}
