import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { findCellIndex, type Point } from "@/components/drag/geometry";
import type { ScrollControl } from "@/components/drag/scrollControl";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { CardGridCell, type CardCallbacks } from "./CardGridCell";
import { getCellGrid, GRID_PADDING, type GridLayout } from "./gridLayout";
import { useGridLayout } from "./useGridLayout";
import { useListScroll } from "./useListScroll";

const MAX_DOUBLE_TAP_DELAY_MS = 300;
/** Quick taps on two different cards are further apart than this. */
const MAX_DOUBLE_TAP_DISTANCE = 32;
/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 250;
/** By default the list fills its first screen two rows at a time, with a layout pass after each. */
const LIST_OVERRIDES = { initialDrawBatchSize: 8 };

interface CardGridProps extends CardCallbacks {
    /** Unique among mounted grids. It prefixes each tile's key. */
    gridKey: string;
    cardIds: string[];
    width: number;
    columnCount: number;
    /** Extra space after the last row. */
    bottomInset?: number;
    /** A page beside the selected one mounts only the rows that a swipe reveals. */
    isOffScreen?: boolean;
    /** The grid scrolls to its top when this changes. */
    searchQuery?: string;
    scrollControl?: ScrollControl;
    draggedCardId?: string;
    /** The first tap has already called `onCardPress`. */
    onCardDoubleTap?: (cardId: string) => void;
}

function LaidOutCardGrid({
    gridKey,
    cardIds,
    width,
    columnCount,
    bottomInset = 0,
    isOffScreen = false,
    searchQuery,
    scrollControl,
    draggedCardId,
    onCardPress,
    onCardDoubleTap,
    getAccessibilityActions,
    layout,
}: CardGridProps & { layout: GridLayout }) {
    const { tileWidth, cellHeight } = layout;
    const drawDistance = useDebouncedValue(isOffScreen ? 0 : DRAW_DISTANCE, 0);
    const { listRef, handleScroll, getScrollOffset } = useListScroll<string>(scrollControl, searchQuery);

    function handleDoubleTap(point: Point): void {
        const grid = getCellGrid(layout, { x: 0, y: 0, width, height: Infinity }, cardIds.length);
        const index = findCellIndex(grid, point, getScrollOffset());
        const cardId = index === null ? undefined : cardIds[index];
        if (cardId !== undefined) onCardDoubleTap?.(cardId);
    }

    const doubleTap = Gesture.Tap()
        .withTestId(`double-tap/${gridKey}`)
        .enabled(onCardDoubleTap !== undefined)
        .numberOfTaps(2)
        .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
        .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
        .runOnJS(true)
        .onStart(handleDoubleTap);

    const renderCell = useCallback(
        ({ item: cardId }: ListRenderItemInfo<string>) => (
            <CardGridCell
                cardId={cardId}
                tileKey={`${gridKey}/${cardId}`}
                tileWidth={tileWidth}
                height={cellHeight}
                isDimmed={cardId === draggedCardId}
                onCardPress={onCardPress}
                getAccessibilityActions={getAccessibilityActions}
            />
        ),
        [gridKey, tileWidth, cellHeight, draggedCardId, onCardPress, getAccessibilityActions],
    );

    return (
        <GestureDetector gesture={doubleTap}>
            <View collapsable={false} className="flex-1">
                <FlashList
                    ref={listRef}
                    testID="card-grid"
                    data={cardIds}
                    numColumns={columnCount}
                    drawDistance={drawDistance}
                    overrideProps={LIST_OVERRIDES}
                    renderItem={renderCell}
                    keyExtractor={(cardId) => cardId}
                    // On by default. It would scroll the grid when the first visible card is moved.
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    onScroll={handleScroll}
                    contentContainerStyle={{ padding: GRID_PADDING, paddingBottom: GRID_PADDING + bottomInset }}
                />
            </View>
        </GestureDetector>
    );
}

export function CardGrid(props: CardGridProps) {
    const layout = useGridLayout(props.width, props.columnCount);
    // A FlashList keeps the old height of rows that are out of view, so a new row height needs a new list.
    return <LaidOutCardGrid key={`${layout.columnCount}/${layout.cellHeight}`} {...props} layout={layout} />;
}
