import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { VisualSource } from "@/models/cardForm";

const ICONS = {
    album: "images-outline",
    camera: "camera-outline",
    text: "text-outline",
    imageLibrary: "shapes-outline",
} as const;

interface SourceButtonProps {
    source: keyof typeof ICONS;
    selectedSource: VisualSource;
    isDisabled: boolean;
    onPress: () => void;
}

export function SourceButton({ source, selectedSource, isDisabled, onPress }: SourceButtonProps) {
    const { t } = useTranslation();
    const label = t(`cardEditor.sources.${source}`);
    const isSelected = source === selectedSource;
    const color = isSelected ? "accent" : "text";

    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityState={{ selected: isSelected }}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-16 min-w-[22%] grow items-center justify-center gap-1 rounded-card px-1 py-2 active:opacity-60 ${isSelected ? "bg-accentTint" : "bg-surface"} ${isDisabled ? "opacity-40" : ""}`}
        >
            <Icon name={ICONS[source]} color={color} />
            <AppText variant="footnote" color={color} className="font-medium">
                {label}
            </AppText>
        </Pressable>
    );
}
