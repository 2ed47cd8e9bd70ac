import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSetting } from "@/hooks/useStores";
import type { TileStyle } from "./tileMetrics";

/** Beyond this scale a name would take more of a tile than its picture. */
const MAX_FONT_SCALE = 2;

export function useTileStyle(): TileStyle {
    const textPosition = useSetting("textPosition");
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    return useMemo(() => ({ textPosition, fontScale }), [textPosition, fontScale]);
}
