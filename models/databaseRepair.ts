import { MAX_PAGE_NAME_LENGTH, MAX_STEP_SET_NAME_LENGTH } from "@/constants/limits";
import type { Database } from "./database";
import type { Language } from "./language";
import { indexById } from "./list";
import { addCopySuffix } from "./name";
import { assignOrder, getNames, type NamedItem } from "./namedList";
import { createStarterPage } from "./seed";
import { filterCardReferences } from "./stepSet";

function repairNamedItems<Item extends NamedItem>(items: Item[], maxNameLength: number): Item[] {
    const sortedItems = [...indexById(items).values()].sort((left, right) => left.order - right.order);
    const usedNames = new Set<string>();

    return assignOrder(sortedItems).map((item) => {
        const isDuplicate = usedNames.has(item.name.normalize());
        const name = isDuplicate
            ? addCopySuffix(item.name, [...usedNames, ...getNames(items)], maxNameLength)
            : item.name;
        usedNames.add(name.normalize());
        return isDuplicate ? { ...item, name } : item;
    });
}

/** Restores the invariants: unique ids and names, `order` equal to the index, no dangling card id, one page or more. */
export function repairDatabase(database: Database, language: Language): Database {
    const cardsById = indexById(database.cards);
    const hasCard = (cardId: string) => cardsById.has(cardId);
    const pages = database.pages.map((page) => ({ ...page, cardIds: [...new Set(page.cardIds)].filter(hasCard) }));
    const stepSets = database.stepSets.map((stepSet) => filterCardReferences(stepSet, hasCard));

    return {
        cards: [...cardsById.values()],
        pages: pages.length > 0 ? repairNamedItems(pages, MAX_PAGE_NAME_LENGTH) : [createStarterPage(language, [])],
        stepSets: repairNamedItems(stepSets, MAX_STEP_SET_NAME_LENGTH),
    };
}
