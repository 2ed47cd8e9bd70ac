import { useWindowDimensions } from "react-native";
import { getGridLayout, type GridLayout } from "./gridLayout";
import { useTileStyle } from "./useTileStyle";

/** On a phone in landscape, the header, the page tabs and the tab bar leave this fraction of the window. */
const MAX_TILE_HEIGHT_RATIO = 0.54;

/** The layout of a CardGrid. A tile is narrower than its cell when it would otherwise not fit on the screen. */
export function useGridLayout(gridWidth: number, columnCount: number): GridLayout {
    const maxTileHeight = useWindowDimensions().height * MAX_TILE_HEIGHT_RATIO;
    return getGridLayout(gridWidth, columnCount, useTileStyle(), maxTileHeight);
}
