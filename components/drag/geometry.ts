// Every point and rectangle is relative to the DragArea.

/** Auto-scroll starts this far from an edge. */
const AUTO_SCROLL_EDGE_LENGTH = 56;
/** In points per second. */
export const MAX_AUTO_SCROLL_VELOCITY = 800;

export interface Point {
    x: number;
    y: number;
}

export interface Rect extends Point {
    width: number;
    height: number;
}

/** Equal cells that scroll vertically inside `rect`. A list is a grid with one column. */
export interface CellGrid {
    rect: Rect;
    padding: Point;
    columnCount: number;
    cellWidth: number;
    cellHeight: number;
    cellCount: number;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
    "worklet";
    return Math.max(minimum, Math.min(maximum, value));
}

export function getDistance(from: Point, to: Point): number {
    "worklet";
    return Math.hypot(to.x - from.x, to.y - from.y);
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
    "worklet";
    return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

export function getContentHeight({ padding, cellCount, columnCount, cellHeight }: CellGrid): number {
    return 2 * padding.y + Math.ceil(cellCount / columnCount) * cellHeight;
}

export function getCellRect(grid: CellGrid, index: number, scrollOffset: number): Rect {
    "worklet";
    return {
        x: grid.rect.x + grid.padding.x + (index % grid.columnCount) * grid.cellWidth,
        y: grid.rect.y + grid.padding.y + Math.floor(index / grid.columnCount) * grid.cellHeight - scrollOffset,
        width: grid.cellWidth,
        height: grid.cellHeight,
    };
}

/** Returns the index of the cell nearest to `point`, which may be outside the grid. */
export function getDropIndex(grid: CellGrid, point: Point, scrollOffset: number): number {
    "worklet";
    const firstCell = getCellRect(grid, 0, scrollOffset);
    // A row that is scrolled out of view is never the nearest.
    const visibleY = clampNumber(point.y, grid.rect.y, grid.rect.y + grid.rect.height - 1);
    const rowIndex = Math.max(0, Math.floor((visibleY - firstCell.y) / grid.cellHeight));
    const columnIndex = clampNumber(Math.floor((point.x - firstCell.x) / grid.cellWidth), 0, grid.columnCount - 1);
    return clampNumber(rowIndex * grid.columnCount + columnIndex, 0, grid.cellCount - 1);
}

/** Returns the index of the visible cell that contains `point`, or null. */
export function findCellIndex(grid: CellGrid, point: Point, scrollOffset: number): number | null {
    "worklet";
    if (grid.cellCount <= 0 || !containsPoint(grid.rect, point)) return null;
    const index = getDropIndex(grid, point, scrollOffset);
    return containsPoint(getCellRect(grid, index, scrollOffset), point) ? index : null;
}

/** Returns the first of `targets` that contains `point`, or null. */
export function findDropTarget<Target extends { rect: Rect }>(targets: Target[], point: Point): Target | null {
    "worklet";
    return targets.find((target) => containsPoint(target.rect, point)) ?? null;
}

/** Returns the index that the item at `index` has once the item at `fromIndex` is moved to `toIndex`. */
export function getShiftedIndex(index: number, fromIndex: number, toIndex: number): number {
    "worklet";
    if (index === fromIndex) return toIndex;
    if (index > fromIndex && index <= toIndex) return index - 1;
    if (index < fromIndex && index >= toIndex) return index + 1;
    return index;
}

/** `position` is measured from the start of the viewport. The result is in points per second, negative towards the start. */
export function getAutoScrollVelocity(position: number, viewportLength: number): number {
    "worklet";
    const edgeLength = Math.min(AUTO_SCROLL_EDGE_LENGTH, viewportLength / 4);
    const startRatio = clampNumber(1 - position / edgeLength, 0, 1);
    const endRatio = clampNumber(1 - (viewportLength - position) / edgeLength, 0, 1);
    return (endRatio ** 2 - startRatio ** 2) * MAX_AUTO_SCROLL_VELOCITY;
}
