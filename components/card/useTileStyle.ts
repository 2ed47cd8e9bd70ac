import { useMemo } from "react";
import { useFontScale } from "@/hooks/useFontScale";
import { useSetting } from "@/hooks/useStores";
import type { TileStyle } from "./tileMetrics";

export function useTileStyle(): TileStyle {
    const textPosition = useSetting("textPosition");
    const fontScale = useFontScale();
    return useMemo(() => ({ textPosition, fontScale }), [textPosition, fontScale]);
}
