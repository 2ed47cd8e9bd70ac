import * as z from "zod/mini";
import { cardSchema, getMediaPaths, type MediaVisual } from "./card";

export const visualSchema = z.pick(cardSchema, { visualType: true, visualPath: true, thumbnailPath: true });

export const TEXT_VISUAL: MediaVisual = { visualType: "text", visualPath: null, thumbnailPath: null };

export function getVisualPaths(visual: MediaVisual): string[] {
    return getMediaPaths({ ...visual, voicePath: null });
}
