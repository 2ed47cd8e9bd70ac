import { Text, type TextProps } from "react-native";
import { colors, type ColorName } from "@/theme/colors";

const VARIANT_CLASSES = {
    largeTitle: "text-largeTitle font-bold",
    title1: "text-title1 font-semibold",
    title2: "text-title2 font-semibold",
    title3: "text-title3 font-semibold",
    headline: "text-body font-semibold",
    body: "text-body",
    subhead: "text-subhead",
    footnote: "text-footnote",
};

export interface AppTextProps extends TextProps {
    variant?: keyof typeof VARIANT_CLASSES;
    color?: ColorName;
}

export function AppText({ variant = "body", color = "text", className = "", style, ...textProps }: AppTextProps) {
    return (
        <Text
            className={`${VARIANT_CLASSES[variant]} ${className}`}
            style={[{ color: colors[color] }, style]}
            {...textProps}
        />
    );
}
