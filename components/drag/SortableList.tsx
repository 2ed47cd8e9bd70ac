import { View } from "react-native";
import { MeasuredView, type Size } from "@/components/layout/MeasuredView";
import { FLOATING_SHADOW } from "@/theme/metrics";
import { DragArea } from "./DragArea";
import { DRAG_HANDLE_WIDTH, DragHandle } from "./DragHandle";
import { DragOverlay } from "./DragOverlay";
import { findCellIndex, getCellRect, getContentHeight, getDropIndex, type CellGrid, type Rect } from "./geometry";
import { createHandlePan, createLongPressPan, DRAG_LONG_PRESS_MS } from "./pans";
import { useScrollControl } from "./scrollControl";
import { SortableRows, type RowSource } from "./SortableRows";
import { useDrag } from "./useDrag";
import { useRowHeight } from "./useRowHeight";

interface SortableListProps<Item> extends RowSource<Item> {
    onMove: (fromIndex: number, toIndex: number) => void;
}

function SizedSortableList<Item>({ items, getKey, renderRow, onMove, size }: SortableListProps<Item> & { size: Size }) {
    const control = useScrollControl();
    const rect = { x: 0, y: 0, ...size };
    const grid: CellGrid = {
        rect,
        padding: { x: 0, y: 0 },
        columnCount: 1,
        cellWidth: size.width,
        cellHeight: useRowHeight(),
        cellCount: items.length,
    };
    const contentLength = getContentHeight(grid);

    const { areaProps, source, pointers, target } = useDrag<{ index: number; rect: Rect }, number>({
        items,
        pans: [
            createHandlePan(rect, DRAG_HANDLE_WIDTH).withTestId("row-handle"),
            createLongPressPan(rect, DRAG_LONG_PRESS_MS).withTestId("row-hold"),
        ],
        findSource: (point) => {
            "worklet";
            const index = findCellIndex(grid, point, control.offset.get());
            return index === null ? null : { index, rect: getCellRect(grid, index, control.offset.get()) };
        },
        findTarget: (_source, { current }) => {
            "worklet";
            return getDropIndex(grid, current, control.offset.get());
        },
        findScrollArea: () => {
            "worklet";
            return { control, axis: "y", rect, contentLength };
        },
        onDrop: ({ index }, dropIndex) => {
            if (index === dropIndex) return false;
            onMove(index, dropIndex);
            return true;
        },
    });
    const draggedItem = source ? items[source.index] : undefined;

    function renderRowWithHandle(item: Item, index: number) {
        return (
            <View className="flex-1 flex-row border-b border-separator bg-surface">
                <View className="flex-1 justify-center">{renderRow(item, index)}</View>
                <DragHandle />
            </View>
        );
    }

    return (
        <DragArea {...areaProps}>
            <SortableRows
                items={items}
                getKey={getKey}
                renderRow={renderRowWithHandle}
                grid={grid}
                scrollControl={control}
                drag={source && { fromIndex: source.index, dropIndex: target }}
            />
            {source && draggedItem !== undefined && (
                <DragOverlay pointers={pointers} startRect={source.rect} isVerticalOnly>
                    <View className="flex-1" style={{ boxShadow: FLOATING_SHADOW }}>
                        {renderRowWithHandle(draggedItem, source.index)}
                    </View>
                </DragOverlay>
            )}
        </DragArea>
    );
}

/**
 * Fills its parent with rows that are reordered by their handle, or anywhere after a short hold. It draws each row's
 * background, separator and handle; `renderRow` fills the rest, with up to two lines of text. `items` must keep its
 * identity between renders.
 */
export function SortableList<Item>(props: SortableListProps<Item>) {
    return <MeasuredView>{(size) => <SizedSortableList {...props} size={size} />}</MeasuredView>;
}
