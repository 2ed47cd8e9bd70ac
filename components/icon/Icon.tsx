import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors, type ColorName } from "@/theme/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Hidden from screen readers; the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = "accent" }: IconProps) {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
