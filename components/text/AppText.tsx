import type { Ref } from "react";
import { Text, type TextProps } from "react-native";
import { colors, type ColorName } from "@/theme/colors";
import { MAX_FONT_SCALE } from "@/theme/metrics";

/** As in the system's own apps, titles grow less than body text. A word would otherwise be wider than a phone. */
const VARIANTS = {
    largeTitle: { fontClass: "text-largeTitle font-bold", maxFontScale: 1.3 },
    title1: { fontClass: "text-title1 font-semibold", maxFontScale: 1.3 },
    title2: { fontClass: "text-title2 font-semibold", maxFontScale: 1.6 },
    title3: { fontClass: "text-title3 font-semibold", maxFontScale: 1.7 },
    headline: { fontClass: "text-body font-semibold", maxFontScale: MAX_FONT_SCALE },
    body: { fontClass: "text-body", maxFontScale: MAX_FONT_SCALE },
    subhead: { fontClass: "text-subhead", maxFontScale: MAX_FONT_SCALE },
    footnote: { fontClass: "text-footnote", maxFontScale: MAX_FONT_SCALE },
};

export interface AppTextProps extends TextProps {
    ref?: Ref<Text>;
    variant?: keyof typeof VARIANTS;
    color?: ColorName;
}

export function AppText({ variant = "body", color = "text", className = "", style, ...textProps }: AppTextProps) {
    const { fontClass, maxFontScale } = VARIANTS[variant];
    // iOS does not shrink a fixed line height. When rounding makes the frame lower, the font drops to 4 points.
    const fittingStyle = textProps.adjustsFontSizeToFit && { lineHeight: undefined };

    return (
        <Text
            maxFontSizeMultiplier={maxFontScale}
            className={`${fontClass} ${className}`}
            style={[{ color: colors[color] }, fittingStyle, style]}
            {...textProps}
        />
    );
}
