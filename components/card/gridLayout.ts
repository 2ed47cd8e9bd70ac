import { getTileMetrics, type TileStyle } from "./tileMetrics";

/** With half a gap inside each cell, the outer tiles align with the 16-point gutter. */
export const GRID_PADDING = 12;
export const GRID_GAP = 8;

export interface GridLayout {
    columnCount: number;
    tileWidth: number;
    cellWidth: number;
    cellHeight: number;
}

export function getGridLayout(gridWidth: number, columnCount: number, tileStyle: TileStyle): GridLayout {
    const cellWidth = (gridWidth - 2 * GRID_PADDING) / columnCount;
    const tileWidth = Math.floor(cellWidth - GRID_GAP);
    return { columnCount, tileWidth, cellWidth, cellHeight: getTileMetrics(tileWidth, tileStyle).height + GRID_GAP };
}
