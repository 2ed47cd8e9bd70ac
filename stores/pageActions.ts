import { assertCardExists } from "@/models/database";
import { moveNamedItem } from "@/models/namedList";
import {
    addCardToPage,
    addPage,
    deletePage,
    moveCardToPage,
    moveCardWithinPage,
    removeCardFromPage,
    renamePage,
    type Page,
} from "@/models/page";
import type { ApplyChange } from "./applyChange";
import type { StoreContext } from "./storeContext";

export function createPageActions({ services }: StoreContext, applyChange: ApplyChange) {
    function changePages(change: (pages: Page[]) => Page[]): boolean {
        return applyChange(({ pages }) => ({ pages: change(pages) }));
    }

    function changeCardPages(cardId: string, change: (pages: Page[]) => Page[]): boolean {
        return applyChange((database) => {
            assertCardExists(database, cardId);
            return { pages: change(database.pages) };
        });
    }

    return {
        /** Returns the id of the new page, or null when it is refused. */
        addPage(name: string): string | null {
            const id = services.crypto.createUuid();
            return changePages((pages) => addPage(pages, { id, name, cardIds: [] })) ? id : null;
        },
        renamePage: (pageId: string, name: string) => changePages((pages) => renamePage(pages, pageId, name)),
        movePage: (fromIndex: number, toIndex: number) =>
            changePages((pages) => moveNamedItem(pages, fromIndex, toIndex)),
        deletePage: (pageId: string) => changePages((pages) => deletePage(pages, pageId)),
        copyCardToPage: (cardId: string, pageId: string) =>
            changeCardPages(cardId, (pages) => addCardToPage(pages, cardId, pageId)),
        moveCardToPage: (cardId: string, fromPageId: string, toPageId: string) =>
            changeCardPages(cardId, (pages) => moveCardToPage(pages, cardId, fromPageId, toPageId)),
        moveCardWithinPage: (pageId: string, fromIndex: number, toIndex: number) =>
            changePages((pages) => moveCardWithinPage(pages, pageId, fromIndex, toIndex)),
        removeCardFromPage: (cardId: string, pageId: string) =>
            changePages((pages) => removeCardFromPage(pages, cardId, pageId)),
    };
}
