import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import { CardGridCell, type CardCallbacks } from "@/components/card/CardGridCell";
import { useListScroll } from "@/components/card/useListScroll";
import type { CellGrid } from "@/components/drag/geometry";
import type { ScrollControl } from "@/components/drag/scrollControl";

function splitIntoChunks(cardIds: string[], chunkSize: number): string[][] {
    return Array.from({ length: Math.ceil(cardIds.length / chunkSize) }, (_, index) =>
        cardIds.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

interface HorizontalCardListProps extends Pick<CardCallbacks, "onCardPress"> {
    cardIds: string[];
    grid: CellGrid;
    tileWidth: number;
    blockSize: number;
    searchQuery?: string;
    scrollControl: ScrollControl;
    draggedCardId?: string;
}

/** Cards in blocks that are about one screen wide, so that the visible ones read row by row as in Gallery. */
export function HorizontalCardList(props: HorizontalCardListProps) {
    const { cardIds, grid, tileWidth, blockSize, searchQuery, scrollControl, draggedCardId, onCardPress } = props;
    const blocks = useMemo(() => splitIntoChunks(cardIds, blockSize), [cardIds, blockSize]);
    const { listRef, handleScroll } = useListScroll<string[]>(scrollControl, searchQuery);

    // Keys are indexes, so that a recycled block reuses its tiles.
    function renderBlock({ item: blockCardIds }: ListRenderItemInfo<string[]>) {
        return (
            <View style={{ paddingVertical: grid.padding.y }}>
                {splitIntoChunks(blockCardIds, grid.columnCount).map((rowCardIds, rowIndex) => (
                    <View key={rowIndex} className="flex-row">
                        {rowCardIds.map((cardId, columnIndex) => (
                            <View key={columnIndex} style={{ width: grid.cellWidth }}>
                                <CardGridCell
                                    cardId={cardId}
                                    tileKey={`steps-edit/${cardId}`}
                                    tileWidth={tileWidth}
                                    height={grid.cellHeight}
                                    isDimmed={cardId === draggedCardId}
                                    onCardPress={onCardPress}
                                />
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        );
    }

    return (
        <FlashList
            ref={listRef}
            testID="horizontal-card-list"
            horizontal
            data={blocks}
            renderItem={renderBlock}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onScroll={handleScroll}
            contentContainerStyle={{ paddingHorizontal: grid.padding.x }}
        />
    );
}
