import { memo } from "react";
import { Pressable } from "react-native";
import { getAccessibilityActionProps, type MenuItem } from "@/components/dialog/menuItem";
import { useCard, useSetting } from "@/hooks/useStores";
import { getCardName, type Card } from "@/models/card";
import { CardTile } from "./CardTile";

/** The callbacks must be stable, or every cell renders whenever the caller does. */
export interface CardCallbacks {
    onCardPress: (card: Card, tileKey: string) => void;
    getAccessibilityActions?: (card: Card) => MenuItem[];
}

interface CardGridCellProps extends CardCallbacks {
    cardId: string;
    tileKey: string;
    tileWidth: number;
    height: number;
    isDimmed: boolean;
}

export const CardGridCell = memo(function CardGridCell({
    cardId,
    tileKey,
    tileWidth,
    height,
    isDimmed,
    onCardPress,
    getAccessibilityActions,
}: CardGridCellProps) {
    const card = useCard(cardId);
    const cardLanguage = useSetting("cardLanguage");
    if (!card) return null;

    return (
        <Pressable
            role="button"
            testID="card-cell"
            aria-label={getCardName(card, cardLanguage)}
            {...(getAccessibilityActions && getAccessibilityActionProps(getAccessibilityActions(card)))}
            onPress={() => onCardPress(card, tileKey)}
            className={`items-center justify-center active:opacity-60 ${isDimmed ? "opacity-30" : ""}`}
            style={{ height }}
        >
            <CardTile card={card} width={tileWidth} tileKey={tileKey} />
        </Pressable>
    );
});
