/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
    const item = items[fromIndex];
    if (item === undefined || toIndex < 0 || toIndex >= items.length) {
        throw new RangeError(
            `moveItem: fromIndex ${fromIndex} or toIndex ${toIndex} is out of range for length ${items.length}`,
        );
    }
    return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, item);
}

export function updateById<Item extends { id: string }>(
    items: Item[],
    id: string,
    update: (item: Item) => Item,
): Item[] {
    return items.map((item) => (item.id === id ? update(item) : item));
}

export function hasSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
    return left === right || (left.length === right.length && left.every((item, index) => item === right[index]));
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
    return new Map(items.map((item) => [item.id, item]));
}
