import { moveItem, updateById } from "./list";
import { createUniqueName } from "./name";

/** What pages and step sets share. Their arrays are sorted, so `order` equals the index. */
export interface NamedItem {
    id: string;
    name: string;
    order: number;
}

export function getNames(items: NamedItem[]): string[] {
    return items.map((item) => item.name);
}

export function assignOrder<Item extends NamedItem>(items: Item[]): Item[] {
    return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}

export function renameNamedItem<Item extends NamedItem>(
    items: Item[],
    id: string,
    name: string,
    maxLength: number,
): Item[] {
    const uniqueName = createUniqueName(name, getNames(items.filter((item) => item.id !== id)), maxLength);
    return updateById(items, id, (item) => (item.name === uniqueName ? item : { ...item, name: uniqueName }));
}

export function moveNamedItem<Item extends NamedItem>(items: Item[], fromIndex: number, toIndex: number): Item[] {
    return assignOrder(moveItem(items, fromIndex, toIndex));
}

export function deleteNamedItem<Item extends NamedItem>(items: Item[], id: string): Item[] {
    return assignOrder(items.filter((item) => item.id !== id));
}
