import { useState, type ReactNode } from "react";
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from "react-native-reanimated";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";
import { clampNumber, getContentHeight, getShiftedIndex, type CellGrid } from "./geometry";
import { recordScrollOffset, type ScrollControl } from "./scrollControl";

export interface RowDrag {
    /** `items.length` for an item that comes from outside the list. */
    fromIndex: number;
    dropIndex: SharedValue<number | null>;
}

function getRowFrame({ padding, cellWidth, cellHeight }: CellGrid) {
    return { position: "absolute", left: padding.x, top: padding.y, width: cellWidth, height: cellHeight } as const;
}

interface PositionedRowProps {
    grid: CellGrid;
    index: number;
    drag: RowDrag | null;
    children: ReactNode;
}

function PositionedRow({ grid, index, drag, children }: PositionedRowProps) {
    const { cellHeight } = grid;
    const animatedStyle = useAnimatedStyle(() => {
        const shiftedIndex = drag
            ? getShiftedIndex(index, drag.fromIndex, drag.dropIndex.get() ?? drag.fromIndex)
            : index;
        return {
            transform: [{ translateY: withTiming(shiftedIndex * cellHeight, { duration: ANIMATION_DURATION_MS }) }],
        };
    });

    return (
        <Animated.View style={[getRowFrame(grid), { opacity: index === drag?.fromIndex ? 0 : 1 }, animatedStyle]}>
            {children}
        </Animated.View>
    );
}

function DropGap({ grid, dropIndex }: { grid: CellGrid; dropIndex: RowDrag["dropIndex"] }) {
    const { cellHeight } = grid;
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: dropIndex.get() === null ? 0 : 1,
        transform: [{ translateY: (dropIndex.get() ?? 0) * cellHeight }],
    }));

    return (
        <Animated.View testID="drop-gap" style={[getRowFrame(grid), animatedStyle]}>
            <View className="my-1 flex-1 rounded-card border-2 border-dashed border-accent bg-accentTint" />
        </Animated.View>
    );
}

export interface RowSource<Item> {
    items: Item[];
    getKey: (item: Item) => string;
    renderRow: (item: Item, index: number) => ReactNode;
}

interface SortableRowsProps<Item> extends RowSource<Item> {
    /** Its `cellCount` may exceed `items.length`, which leaves room for an insertion. */
    grid: CellGrid;
    scrollControl: ScrollControl;
    drag: RowDrag | null;
    /** Drawn behind the rows. */
    children?: ReactNode;
}

/**
 * Scrolling rows that open a gap at the drop index. Only the rows near the viewport are mounted.
 *
 * A transform alone positions each row. In a FlashList the layout and the transform would both change on a drop, in
 * different frames, and the rows would jump.
 */
export function SortableRows<Item>(props: SortableRowsProps<Item>) {
    const { items, getKey, renderRow, grid, scrollControl, drag, children } = props;
    const { scrollRef } = scrollControl;
    const visibleRowCount = Math.ceil(grid.rect.height / grid.cellHeight);
    // The first visible row, updated once per half viewport.
    const [anchorIndex, setAnchorIndex] = useState(0);
    const marginRowCount = Math.ceil(visibleRowCount / 2) + 1;
    const mountedRowCount = visibleRowCount + 2 * marginRowCount;
    const firstIndex = clampNumber(anchorIndex - marginRowCount, 0, items.length - mountedRowCount);

    function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
        recordScrollOffset(scrollControl, contentOffset.y);
        const firstVisibleIndex = Math.floor(contentOffset.y / grid.cellHeight);
        if (Math.abs(firstVisibleIndex - anchorIndex) >= visibleRowCount / 2) setAnchorIndex(firstVisibleIndex);
    }

    return (
        <ScrollView
            ref={scrollRef}
            testID="sortable-rows"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={handleScroll}
            contentContainerStyle={{ height: getContentHeight(grid) }}
        >
            {children}
            {drag && <DropGap grid={grid} dropIndex={drag.dropIndex} />}
            {items.slice(firstIndex, firstIndex + mountedRowCount).map((item, mountedIndex) => (
                <PositionedRow key={getKey(item)} grid={grid} index={firstIndex + mountedIndex} drag={drag}>
                    {renderRow(item, firstIndex + mountedIndex)}
                </PositionedRow>
            ))}
        </ScrollView>
    );
}
