import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useCallback } from "react";
import { Pressable } from "react-native";
import { getAccessibilityActionProps, type MenuItem } from "@/components/dialog/menuItem";
import { useCard, useSetting } from "@/hooks/useStores";
import { getCardName, type Card } from "@/models/card";
import { CardTile } from "./CardTile";
import { getGridLayout, GRID_PADDING } from "./gridLayout";
import { useTileStyle } from "./useTileStyle";

/** The callbacks must be stable, or every tile renders whenever the caller does. */
interface CardCallbacks {
    onCardPress: (card: Card, tileKey: string) => void;
    getAccessibilityActions?: (card: Card) => MenuItem[];
}

interface CardGridCellProps extends CardCallbacks {
    cardId: string;
    tileKey: string;
    tileWidth: number;
}

const CardGridCell = memo(function CardGridCell({
    cardId,
    tileKey,
    tileWidth,
    onCardPress,
    getAccessibilityActions,
}: CardGridCellProps) {
    const card = useCard(cardId);
    const cardLanguage = useSetting("cardLanguage");
    if (!card) return null;

    return (
        <Pressable
            role="button"
            aria-label={getCardName(card, cardLanguage)}
            {...(getAccessibilityActions && getAccessibilityActionProps(getAccessibilityActions(card)))}
            onPress={() => onCardPress(card, tileKey)}
            className="items-center py-1 active:opacity-60"
        >
            <CardTile card={card} width={tileWidth} tileKey={tileKey} />
        </Pressable>
    );
});

interface CardGridProps extends CardCallbacks {
    /** Unique among mounted grids. It prefixes each tile's key. */
    gridKey: string;
    cardIds: string[];
    width: number;
    columnCount: number;
}

export function CardGrid({
    gridKey,
    cardIds,
    width,
    columnCount,
    onCardPress,
    getAccessibilityActions,
}: CardGridProps) {
    const { tileWidth } = getGridLayout(width, columnCount, useTileStyle());

    const renderCell = useCallback(
        ({ item: cardId }: ListRenderItemInfo<string>) => (
            <CardGridCell
                cardId={cardId}
                tileKey={`${gridKey}/${cardId}`}
                tileWidth={tileWidth}
                onCardPress={onCardPress}
                getAccessibilityActions={getAccessibilityActions}
            />
        ),
        [gridKey, tileWidth, onCardPress, getAccessibilityActions],
    );

    return (
        <FlashList
            data={cardIds}
            numColumns={columnCount}
            renderItem={renderCell}
            keyExtractor={(cardId) => cardId}
            // On by default. It would scroll the grid when the first visible card is moved.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: GRID_PADDING }}
        />
    );
}
