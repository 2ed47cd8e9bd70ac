import { ActivityIndicator, Pressable } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { colors } from "@/theme/colors";

const VARIANTS = {
    filled: { backgroundClass: "bg-accent", color: "white" },
    tinted: { backgroundClass: "bg-accentTint", color: "accent" },
    plain: { backgroundClass: "bg-transparent", color: "accent" },
    destructive: { backgroundClass: "bg-danger", color: "white" },
} as const;

const SIZES = {
    regular: { heightClass: "min-h-[50px]", iconSize: 22, textVariant: "headline" },
    /** For the learner's controls. */
    large: { heightClass: "min-h-16", iconSize: 28, textVariant: "title3" },
} as const;

interface ButtonProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    isDisabled?: boolean;
    isBusy?: boolean;
    className?: string;
    onPress: () => void;
}

export function Button({
    label,
    icon,
    variant = "filled",
    size = "regular",
    isDisabled = false,
    isBusy = false,
    className = "",
    onPress,
}: ButtonProps) {
    const { backgroundClass, color } = VARIANTS[variant];
    const { heightClass, iconSize, textVariant } = SIZES[size];

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            // Android enables a view again only for `false`. `undefined` leaves it disabled.
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            className={`${heightClass} flex-row items-center justify-center gap-2 rounded-group px-4 py-2 active:opacity-60 ${backgroundClass} ${isDisabled ? "opacity-40" : ""} ${className}`}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                icon && <Icon name={icon} size={iconSize} color={color} />
            )}
            <AppText variant={textVariant} color={color} className="shrink text-center">
                {label}
            </AppText>
        </Pressable>
    );
}
