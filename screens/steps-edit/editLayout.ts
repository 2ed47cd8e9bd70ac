import { PixelRatio } from "react-native";
import { getCellGrid, getGridLayout, GRID_PADDING } from "@/components/card/gridLayout";
import type { TileStyle } from "@/components/card/tileMetrics";
import { containsPoint, findCellIndex, type CellGrid, type Point, type Rect } from "@/components/drag/geometry";
import type { Size } from "@/components/layout/MeasuredView";
import { GUTTER } from "@/theme/metrics";

const PREFERRED_CELL_WIDTH = 100;
/** Leaves part of the next column visible, which shows that the list scrolls sideways. */
const NEXT_COLUMN_WIDTH = 20;
const CANVAS_PADDING = { x: GUTTER, y: 8 };

export interface CardListLayout {
    grid: CellGrid;
    tileWidth: number;
    /** The number of cards in each block of a horizontal list. Null for a vertical list. */
    blockSize: number | null;
}

export interface EditLayout {
    /** It has one cell more than there are steps, for an insertion. */
    canvasGrid: CellGrid;
    cardList: CardListLayout;
}

interface EditLayoutOptions {
    size: Size;
    isWide: boolean;
    tileStyle: TileStyle;
    stepCount: number;
    listedCardCount: number;
    rowHeight: number;
    actionBarHeight: number;
    /** Of the page tabs or the search bar. */
    pickerHeight: number;
}

function getColumnCount(listWidth: number): number {
    return Math.round(listWidth / PREFERRED_CELL_WIDTH);
}

function getSideList({ size, tileStyle, listedCardCount, pickerHeight }: EditLayoutOptions): CardListLayout {
    const width = Math.floor(size.width / 2);
    const layout = getGridLayout(width, getColumnCount(width), tileStyle);
    const rect = { x: size.width - width, y: pickerHeight, width, height: Math.max(0, size.height - pickerHeight) };
    return { grid: getCellGrid(layout, rect, listedCardCount), tileWidth: layout.tileWidth, blockSize: null };
}

/** The list has the whole number of rows that comes closest to leaving half of the height to the canvas. */
function getBottomList(options: EditLayoutOptions): CardListLayout {
    const { size, tileStyle, listedCardCount, pickerHeight, actionBarHeight } = options;
    const layout = getGridLayout(size.width - NEXT_COLUMN_WIDTH, getColumnCount(size.width), tileStyle);
    const availableHeight = size.height / 2 - pickerHeight - actionBarHeight - 2 * GRID_PADDING;
    const rowCount = Math.max(1, Math.round(availableHeight / layout.cellHeight));
    const height = rowCount * layout.cellHeight + 2 * GRID_PADDING;
    const rect = { x: 0, y: size.height - height, width: size.width, height };
    return {
        // The list rounds each block to whole pixels.
        grid: {
            ...getCellGrid(layout, rect, listedCardCount),
            cellWidth: PixelRatio.roundToNearestPixel(layout.cellWidth),
        },
        tileWidth: layout.tileWidth,
        blockSize: rowCount * layout.columnCount,
    };
}

/**
 * The card list never scrolls towards the canvas: it scrolls horizontally below it and vertically beside it. A card
 * that is pulled towards the canvas is therefore a drag, and needs no hold.
 */
export function getEditLayout(options: EditLayoutOptions): EditLayout {
    const { size, isWide, stepCount, rowHeight, actionBarHeight, pickerHeight } = options;
    const cardList = isWide ? getSideList(options) : getBottomList(options);
    const listRect = cardList.grid.rect;
    const actionBarBottom = isWide ? size.height : listRect.y - pickerHeight;
    const rect: Rect = {
        x: 0,
        y: 0,
        width: isWide ? listRect.x : size.width,
        height: Math.max(0, actionBarBottom - actionBarHeight),
    };

    return {
        cardList,
        canvasGrid: {
            rect,
            padding: CANVAS_PADDING,
            columnCount: 1,
            cellWidth: rect.width - 2 * CANVAS_PADDING.x,
            cellHeight: rowHeight,
            cellCount: stepCount + 1,
        },
    };
}

/** Returns the index of the listed card at `point`, or null. */
export function findListedCardIndex(cardList: CardListLayout, point: Point, scrollOffset: number): number | null {
    "worklet";
    const { grid, blockSize } = cardList;
    if (blockSize === null) return findCellIndex(grid, point, scrollOffset);
    if (!containsPoint(grid.rect, point)) return null;

    const blockWidth = grid.columnCount * grid.cellWidth;
    const contentX = point.x + scrollOffset;
    const blockIndex = Math.max(0, Math.floor((contentX - grid.rect.x - grid.padding.x) / blockWidth));
    const firstIndex = blockIndex * blockSize;
    const block = { ...grid, cellCount: Math.min(blockSize, grid.cellCount - firstIndex) };
    const indexInBlock = findCellIndex(block, { x: contentX - blockIndex * blockWidth, y: point.y }, 0);
    return indexInBlock === null ? null : firstIndex + indexInBlock;
}
