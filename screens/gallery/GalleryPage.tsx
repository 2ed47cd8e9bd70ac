import { memo, useCallback } from "react";
import { CardGrid } from "@/components/card/CardGrid";
import { EmptyPage } from "@/components/card/EmptyPage";
import { useDialogs } from "@/components/dialog/DialogProvider";
import type { ScrollControl } from "@/components/drag/scrollControl";
import { useCardsPerRow } from "@/hooks/useCardsPerRow";
import { useSetting } from "@/hooks/useStores";
import { getCardName, type Card } from "@/models/card";
import type { Page } from "@/models/page";
import { usePadHeight } from "./DropPad";
import { useCardCommands } from "./useCardCommands";

interface GalleryPageProps {
    page: Page;
    width: number;
    /** A tap opens the card's menu and plays nothing. */
    isOrganizing: boolean;
    isOffScreen: boolean;
    scrollControl?: ScrollControl;
    draggedCardId?: string;
}

export const GalleryPage = memo(function GalleryPage({ page, isOrganizing, ...gridProps }: GalleryPageProps) {
    const { showMenu } = useDialogs();
    const { playCardTile, editCard, getMenuItems } = useCardCommands();
    const cardLanguage = useSetting("cardLanguage");
    const cardsPerRow = useCardsPerRow();
    const isLocked = useSetting("cardEditLock");
    const padHeight = usePadHeight();

    const getCardItems = useCallback((card: Card) => getMenuItems(card.id, page), [getMenuItems, page]);
    const showCardMenu = useCallback(
        (card: Card) => showMenu({ title: getCardName(card, cardLanguage), items: getCardItems(card) }),
        [showMenu, cardLanguage, getCardItems],
    );

    if (page.cardIds.length === 0) return <EmptyPage canCreateCard={!isLocked} />;

    return (
        <CardGrid
            {...gridProps}
            gridKey={`gallery/${page.id}`}
            cardIds={page.cardIds}
            columnCount={cardsPerRow}
            // The last row can scroll clear of the pads.
            bottomInset={isLocked ? 0 : padHeight}
            onCardPress={isOrganizing ? showCardMenu : playCardTile}
            onCardDoubleTap={isLocked || isOrganizing ? undefined : editCard}
            getAccessibilityActions={isLocked ? undefined : getCardItems}
        />
    );
});
