import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { CardGrid } from "@/components/card/CardGrid";
import { CardPager, getPageIndex } from "@/components/card/CardPager";
import { EmptyPage } from "@/components/card/EmptyPage";
import { PageTabs } from "@/components/card/PageTabs";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { useCardsPerRow } from "@/hooks/useCardsPerRow";
import { useActions, useDatabase, useSetting } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import type { Page } from "@/models/page";

/** `boardKey` distinguishes the Talk tab from the board that Say opens, since both can be mounted. */
export function TalkBoard({ boardKey }: { boardKey: string }) {
    const { playCard, openTalkPage, setLastViewedPage } = useActions();
    const pages = useDatabase((database) => database.pages);
    const cardsPerRow = useCardsPerRow();
    const selectedIndex = getPageIndex(pages, useSetting("talkPageId"));
    const selectedPageId = pages[selectedIndex]?.id;

    useFocusEffect(
        useCallback(() => {
            if (selectedPageId) setLastViewedPage(selectedPageId);
        }, [selectedPageId, setLastViewedPage]),
    );

    const playCardTile = useCallback(
        (card: Card, tileKey: string) => playCard(card, tileKey, { playsMovie: true }),
        [playCard],
    );

    function renderPage({ id, cardIds }: Page, width: number) {
        if (cardIds.length === 0) return <EmptyPage canCreateCard={false} />;
        return (
            <CardGrid
                gridKey={`${boardKey}/${id}`}
                cardIds={cardIds}
                width={width}
                columnCount={cardsPerRow}
                isOffScreen={id !== selectedPageId}
                onCardPress={playCardTile}
            />
        );
    }

    return (
        <>
            <PageTabs pages={pages} selectedIndex={selectedIndex} onPageSelect={openTalkPage} />
            <DeferredContent>
                <CardPager
                    pages={pages}
                    selectedIndex={selectedIndex}
                    onPageSelect={openTalkPage}
                    renderPage={renderPage}
                />
            </DeferredContent>
        </>
    );
}
