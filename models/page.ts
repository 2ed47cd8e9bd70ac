import * as z from "zod/mini";
import { MAX_PAGE_NAME_LENGTH } from "@/constants/limits";
import { moveItem, updateById } from "./list";
import { createUniqueName } from "./name";
import { deleteNamedItem, getNames, renameNamedItem } from "./namedList";
import { UserError } from "./userError";

/** Selects the cards that are on no page. No stored page has this id. */
export const UNFILED_PAGE_ID = "unfiled";

export const pageSchema = z.object({
    id: z.string().check(z.minLength(1)),
    name: z.string().check(z.minLength(1)),
    order: z.int(),
    cardIds: z.array(z.string()),
});

export type Page = z.infer<typeof pageSchema>;

export function addPage(pages: Page[], page: Omit<Page, "order">): Page[] {
    const name = createUniqueName(page.name, getNames(pages), MAX_PAGE_NAME_LENGTH);
    return [...pages, { ...page, name, order: pages.length }];
}

export function renamePage(pages: Page[], pageId: string, name: string): Page[] {
    return renameNamedItem(pages, pageId, name, MAX_PAGE_NAME_LENGTH);
}

export function deletePage(pages: Page[], pageId: string): Page[] {
    const remainingPages = deleteNamedItem(pages, pageId);
    if (remainingPages.length === 0) throw new UserError("lastPage");
    return remainingPages;
}

function includeCard(page: Page, cardId: string): Page {
    return page.cardIds.includes(cardId) ? page : { ...page, cardIds: [...page.cardIds, cardId] };
}

function excludeCard(page: Page, cardId: string): Page {
    return page.cardIds.includes(cardId) ? { ...page, cardIds: page.cardIds.filter((id) => id !== cardId) } : page;
}

export function addCardToPage(pages: Page[], cardId: string, pageId: string): Page[] {
    return updateById(pages, pageId, (page) => includeCard(page, cardId));
}

export function removeCardFromPage(pages: Page[], cardId: string, pageId: string): Page[] {
    return updateById(pages, pageId, (page) => excludeCard(page, cardId));
}

export function moveCardToPage(pages: Page[], cardId: string, fromPageId: string, toPageId: string): Page[] {
    if (fromPageId === toPageId) return pages;
    return addCardToPage(removeCardFromPage(pages, cardId, fromPageId), cardId, toPageId);
}

export function moveCardWithinPage(pages: Page[], pageId: string, fromIndex: number, toIndex: number): Page[] {
    if (fromIndex === toIndex) return pages;
    return updateById(pages, pageId, (page) => ({ ...page, cardIds: moveItem(page.cardIds, fromIndex, toIndex) }));
}

/** Puts the card on exactly `pageIds`. It keeps its index on a page that already holds it. */
export function setCardPages(pages: Page[], cardId: string, pageIds: string[]): Page[] {
    return pages.map((page) => (pageIds.includes(page.id) ? includeCard(page, cardId) : excludeCard(page, cardId)));
}
