import { Pressable } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import type { ColorName } from "@/theme/colors";

const SIZES = {
    regular: { sizeClass: "h-12 w-12", iconSize: 24 },
    /** For the learner's controls. */
    large: { sizeClass: "h-16 w-16", iconSize: 30 },
};

interface IconButtonProps {
    /** Read by screen readers. */
    label: string;
    icon: IconName;
    color?: ColorName;
    size?: keyof typeof SIZES;
    isDisabled?: boolean;
    className?: string;
    onPress: () => void;
}

export function IconButton({
    label,
    icon,
    color,
    size = "regular",
    isDisabled = false,
    className = "",
    onPress,
}: IconButtonProps) {
    const { sizeClass, iconSize } = SIZES[size];

    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`items-center justify-center rounded-full active:opacity-60 ${sizeClass} ${isDisabled ? "opacity-40" : ""} ${className}`}
        >
            <Icon name={icon} size={iconSize} color={color} />
        </Pressable>
    );
}
