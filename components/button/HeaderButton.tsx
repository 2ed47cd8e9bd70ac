import { Pressable } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

/** A native header does not grow with the system text size. */
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
    label: string;
    icon?: IconName;
    /** For Save and Done. */
    isPrimary?: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

export function HeaderButton({ label, icon, isPrimary, isDisabled = false, onPress }: HeaderButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1 px-3 active:opacity-60 ${isDisabled ? "opacity-40" : ""}`}
        >
            {icon && <Icon name={icon} size={22} />}
            <AppText
                variant={isPrimary ? "headline" : "body"}
                color="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                {label}
            </AppText>
        </Pressable>
    );
}
