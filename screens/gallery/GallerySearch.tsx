import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { CardGrid } from "@/components/card/CardGrid";
import { CardSearchBar } from "@/components/card/CardSearchBar";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { EmptyState } from "@/components/layout/EmptyState";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { useCardsPerRow } from "@/hooks/useCardsPerRow";
import { useMatchingCardIds } from "@/hooks/useMatchingCardIds";
import { useDatabase, useSetting } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import { useCardCommands } from "./useCardCommands";

/** Searches every page. A result belongs to no one page, so it plays and opens the editor but cannot be dragged. */
export function GallerySearch({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const { playCardTile, editCard, getEditItem } = useCardCommands();
    const cardsPerRow = useCardsPerRow();
    const isLocked = useSetting("cardEditLock");
    const [query, setQuery] = useState("");
    const allCardIds = useDatabase(useShallow((database) => database.cards.map((card) => card.id)));
    const cardIds = useMatchingCardIds(query) ?? allCardIds;
    const getCardItems = useCallback((card: Card) => [getEditItem(card.id)], [getEditItem]);

    return (
        <>
            <CardSearchBar query={query} onQueryChange={setQuery} onClose={onClose} />
            {cardIds.length === 0 ? (
                <EmptyState icon="search" title={t("gallery.noMatchTitle")} message={t("gallery.noMatchMessage")} />
            ) : (
                <DeferredContent>
                    <MeasuredView>
                        {({ width }) => (
                            <CardGrid
                                gridKey="gallery-search"
                                cardIds={cardIds}
                                searchQuery={query}
                                width={width}
                                columnCount={cardsPerRow}
                                onCardPress={playCardTile}
                                onCardDoubleTap={isLocked ? undefined : editCard}
                                getAccessibilityActions={isLocked ? undefined : getCardItems}
                            />
                        )}
                    </MeasuredView>
                </DeferredContent>
            )}
        </>
    );
}
