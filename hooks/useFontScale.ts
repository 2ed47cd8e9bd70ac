import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/theme/metrics";

/** Returns the scale of text whose `maxFontSizeMultiplier` is `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
    return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
