import { PixelRatio } from "react-native";
import type { CellGrid, Rect } from "@/components/drag/geometry";
import { getFittingTileWidth, getTileMetrics, type TileStyle } from "./tileMetrics";

/** With half a gap inside each cell, the outer tiles align with the 16-point gutter. */
export const GRID_PADDING = 12;
const GRID_GAP = 8;

export interface GridLayout {
    columnCount: number;
    tileWidth: number;
    cellWidth: number;
    cellHeight: number;
}

export function getGridLayout(
    gridWidth: number,
    columnCount: number,
    tileStyle: TileStyle,
    maxTileHeight = Infinity,
): GridLayout {
    const cellWidth = (gridWidth - 2 * GRID_PADDING) / columnCount;
    const tileWidth = getFittingTileWidth({ width: cellWidth - GRID_GAP, height: maxTileHeight }, tileStyle);
    // The list rounds each row to whole pixels. Over hundreds of rows, an unrounded height would locate the wrong card.
    const cellHeight = PixelRatio.roundToNearestPixel(getTileMetrics(tileWidth, tileStyle).height + GRID_GAP);
    return { columnCount, tileWidth, cellWidth, cellHeight };
}

/** Returns the drag geometry of a grid that fills `rect`. */
export function getCellGrid(
    { columnCount, cellWidth, cellHeight }: GridLayout,
    rect: Rect,
    cellCount: number,
): CellGrid {
    return { rect, padding: { x: GRID_PADDING, y: GRID_PADDING }, columnCount, cellWidth, cellHeight, cellCount };
}
