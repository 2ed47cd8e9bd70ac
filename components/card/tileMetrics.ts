import { clampNumber } from "@/components/drag/geometry";
import { LINE_HEIGHT_EM } from "@/models/textLayout";
import type { Settings } from "@/models/settings";

const NAME_LINE_COUNT = 2;

/** What decides a tile's layout apart from its width. `useTileStyle` provides it. */
export interface TileStyle {
    textPosition: Settings["textPosition"];
    fontScale: number;
}

/** The height does not depend on the card, so tiles in a grid are equally high and their positions are computable. */
export function getTileMetrics(width: number, { textPosition, fontScale }: TileStyle) {
    const inset = Math.round(clampNumber(width * 0.055, 4, 16));
    const pictureSize = width - 2 * inset;
    const fontSize = Math.round(clampNumber(7 + width * 0.06, 10, 32) * fontScale);
    const nameHeight = textPosition === "hidden" ? 0 : Math.ceil(fontSize * LINE_HEIGHT_EM) * NAME_LINE_COUNT;
    return { inset, pictureSize, fontSize, nameHeight, height: width + nameHeight };
}

/** Returns the width of the largest tile that fits in `box`. */
export function getFittingTileWidth(box: { width: number; height: number }, tileStyle: TileStyle): number {
    const { nameHeight } = getTileMetrics(Math.min(box.width, box.height), tileStyle);
    return Math.floor(Math.min(box.width, box.height - nameHeight));
}
