import { useEffect, useState } from "react";
import { CardPager } from "@/components/card/CardPager";
import { getCellGrid } from "@/components/card/gridLayout";
import { PageTabs, usePageTabsHeight } from "@/components/card/PageTabs";
import { useGridLayout } from "@/components/card/useGridLayout";
import { hideToast } from "@/components/dialog/ToastHost";
import { DragArea } from "@/components/drag/DragArea";
import type { Rect } from "@/components/drag/geometry";
import type { Size } from "@/components/layout/MeasuredView";
import { useCardsPerRow } from "@/hooks/useCardsPerRow";
import { useActions } from "@/hooks/useStores";
import { UNFILED_PAGE_ID, type Page } from "@/models/page";
import { DraggedGalleryCard } from "./DraggedGalleryCard";
import { InsertionBar, TabHighlight } from "./DropIndicators";
import { DropPad, usePadHeight } from "./DropPad";
import { getPads } from "./dropTarget";
import { GalleryPage } from "./GalleryPage";
import { isDestinationPage, useGalleryDrag } from "./useGalleryDrag";

interface GalleryBoardProps {
    pages: Page[];
    /** The selected one of `pages`. */
    page: Page;
    size: Size;
    isOrganizing: boolean;
}

/** The page tabs and the pager, in one DragArea so that a card can be dropped on a tab. */
export function GalleryBoard({ pages, page, size, isOrganizing }: GalleryBoardProps) {
    const { openGalleryPage } = useActions();
    const [tabRects, setTabRects] = useState<Rect[]>([]);
    const tabsHeight = usePageTabsHeight();
    const padHeight = usePadHeight();
    const gridLayout = useGridLayout(size.width, useCardsPerRow());
    const selectedIndex = pages.indexOf(page);

    // A card of Unfiled can only be put on a page, so that drag has no pads and no insertion bar.
    const isUnfiled = page.id === UNFILED_PAGE_ID;
    const pads = isUnfiled ? [] : getPads(size, padHeight);
    const tabStripRect = { x: 0, y: 0, width: size.width, height: tabsHeight };
    const pagerRect = { x: 0, y: tabsHeight, width: size.width, height: Math.max(0, size.height - tabsHeight) };
    const gridRect = isUnfiled ? pagerRect : { ...pagerRect, height: pagerRect.height - padHeight };
    const grid = getCellGrid(gridLayout, gridRect, page.cardIds.length);

    const { areaProps, source, pointers, target, gridScroll, tabsScroll } = useGalleryDrag({
        pages,
        page,
        pagerRect,
        geometry: { grid, tabStripRect, tabRects, pads },
    });
    const draggedCardId = source ? page.cardIds[source.index] : undefined;

    // The toast of the previous drop would cover the tabs.
    useEffect(() => {
        if (source) hideToast();
    }, [source]);

    function getDestinationTabRects() {
        return pages.map((tabPage, index) => (isDestinationPage(tabPage, page) ? (tabRects[index] ?? null) : null));
    }

    return (
        <DragArea {...areaProps}>
            <PageTabs
                pages={pages}
                selectedIndex={selectedIndex}
                drop={{
                    scrollControl: tabsScroll,
                    highlight: source && <TabHighlight tabRects={getDestinationTabRects()} target={target} />,
                    onTabRectsChange: setTabRects,
                }}
                onPageSelect={openGalleryPage}
            />
            <CardPager
                pages={pages}
                selectedIndex={selectedIndex}
                isSwipeEnabled={source === null}
                onPageSelect={openGalleryPage}
                renderPage={(renderedPage, width) => (
                    <GalleryPage
                        page={renderedPage}
                        width={width}
                        isOrganizing={isOrganizing}
                        isOffScreen={renderedPage.id !== page.id}
                        {...(renderedPage.id === page.id && { scrollControl: gridScroll, draggedCardId })}
                    />
                )}
            />
            {source && draggedCardId !== undefined && (
                <>
                    {!isUnfiled && (
                        <InsertionBar
                            grid={grid}
                            fromIndex={source.index}
                            scrollOffset={gridScroll.offset}
                            target={target}
                        />
                    )}
                    {pads.map((pad) => (
                        <DropPad key={pad.zone} pad={pad} target={target} />
                    ))}
                    <DraggedGalleryCard
                        cardId={draggedCardId}
                        cellWidth={grid.cellWidth}
                        startPoint={source.point}
                        pointers={pointers}
                        target={target}
                    />
                </>
            )}
        </DragArea>
    );
}
