import { getStripWidth } from "@/components/card/PageTabs";
import { findCellIndex, getContentHeight, type Point, type Rect } from "@/components/drag/geometry";
import { createLongPressPan } from "@/components/drag/pans";
import { useScrollControl, type AutoScrollArea } from "@/components/drag/scrollControl";
import { useDrag } from "@/components/drag/useDrag";
import { useActions, useSetting } from "@/hooks/useStores";
import { UNFILED_PAGE_ID, type Page } from "@/models/page";
import { getGalleryTarget, type GalleryGeometry, type GalleryTarget } from "./dropTarget";
import { useCardCommands } from "./useCardCommands";

export function isDestinationPage(page: Page, sourcePage: Page): boolean {
    return page.id !== sourcePage.id && page.id !== UNFILED_PAGE_ID;
}

interface GalleryDragOptions {
    pages: Page[];
    page: Page;
    /** Where a drag can start. Unlike the grid of `geometry`, it includes the area that the pads cover. */
    pagerRect: Rect;
    geometry: GalleryGeometry;
}

export function useGalleryDrag({ pages, page, pagerRect, geometry }: GalleryDragOptions) {
    const { moveCardWithinPage } = useActions();
    const { moveCard, copyCard, removeCard, promptCopyCard } = useCardCommands();
    const isLocked = useSetting("cardEditLock");
    const longPressDurationMs = useSetting("longPressDurationMs");
    const gridScroll = useScrollControl();
    const tabsScroll = useScrollControl();

    const { grid, tabStripRect, tabRects } = geometry;
    const sourceGrid = { ...grid, rect: pagerRect };
    const gridArea: AutoScrollArea = {
        control: gridScroll,
        axis: "y",
        rect: grid.rect,
        contentLength: getContentHeight(grid),
    };
    const tabsArea: AutoScrollArea = {
        control: tabsScroll,
        axis: "x",
        rect: tabStripRect,
        contentLength: getStripWidth(tabRects),
    };

    function applyDrop(index: number, target: GalleryTarget): boolean {
        const cardId = page.cardIds[index];
        if (cardId === undefined) return false;

        switch (target.zone) {
            case "grid":
                if (page.id === UNFILED_PAGE_ID || target.index === index) return false;
                return moveCardWithinPage(page.id, index, target.index);
            case "tabs": {
                const toPage = pages[target.index];
                if (!toPage || !isDestinationPage(toPage, page)) return false;
                return target.isCopying ? copyCard(cardId, toPage) : moveCard(cardId, page, toPage);
            }
            case "trash":
                return removeCard(cardId, page);
            case "copy":
                promptCopyCard(cardId, page);
                return false;
            case "none":
                return false;
        }
    }

    const drag = useDrag<{ index: number; point: Point }, GalleryTarget>({
        items: page.cardIds,
        pans: [
            createLongPressPan(pagerRect, longPressDurationMs)
                .enabled(!isLocked && page.cardIds.length > 0)
                .withTestId("gallery-hold"),
        ],
        findSource: (point) => {
            "worklet";
            const index = findCellIndex(sourceGrid, point, gridScroll.offset.get());
            return index === null ? null : { index, point };
        },
        findTarget: (_source, pointers, previousTarget) => {
            "worklet";
            const offsets = { grid: gridScroll.offset.get(), tabs: tabsScroll.offset.get() };
            return getGalleryTarget(geometry, offsets, pointers, previousTarget);
        },
        findScrollArea: ({ zone }) => {
            "worklet";
            if (zone === "grid") return gridArea;
            return zone === "tabs" ? tabsArea : null;
        },
        onDrop: ({ index }, target) => applyDrop(index, target),
    });

    return { ...drag, gridScroll, tabsScroll };
}
