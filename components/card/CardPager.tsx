import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { useCardsPerRow } from "@/hooks/useCardsPerRow";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useServices } from "@/hooks/useStores";
import type { Page } from "@/models/page";

/** Falls back to the first page when `pageId` is null or was deleted. */
export function getPageIndex(pages: Page[], pageId: string | null): number {
    return Math.max(
        0,
        pages.findIndex((page) => page.id === pageId),
    );
}

interface CardPagerProps {
    pages: Page[];
    selectedIndex: number;
    isSwipeEnabled?: boolean;
    onPageSelect: (pageId: string) => void;
    renderPage: (page: Page, width: number) => ReactNode;
}

/** The native pager mounts every page, so only the selected page and, later, its neighbours get content. */
export function CardPager({ pages, selectedIndex, isSwipeEnabled = true, onPageSelect, renderPage }: CardPagerProps) {
    const { Pager } = useServices();
    const deferredIndex = useDeferredValue(selectedIndex);
    const debouncedIndex = useDebouncedValue(deferredIndex, null);
    const cardsPerRow = useCardsPerRow();

    function renderContent(page: Page, index: number, width: number): ReactNode {
        const isNearby = debouncedIndex !== null && Math.abs(index - debouncedIndex) <= 1;
        if (isNearby || index === deferredIndex) return renderPage(page, width);
        // A distant page slides in with its first row, whose pictures load while the other rows render.
        if (index === selectedIndex) return renderPage({ ...page, cardIds: page.cardIds.slice(0, cardsPerRow) }, width);
        return null;
    }

    function selectPageAt(pageIndex: number): void {
        const page = pages[pageIndex];
        if (page) onPageSelect(page.id);
    }

    return (
        <MeasuredView>
            {({ width }) => (
                <Pager pageIndex={selectedIndex} isSwipeEnabled={isSwipeEnabled} onPageIndexChange={selectPageAt}>
                    {pages.map((page, index) => (
                        <View
                            key={page.id}
                            collapsable={false}
                            aria-hidden={index !== selectedIndex}
                            className="h-full w-full"
                        >
                            {renderContent(page, index, width)}
                        </View>
                    ))}
                </Pager>
            )}
        </MeasuredView>
    );
}
