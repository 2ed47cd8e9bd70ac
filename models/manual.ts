import { MAX_PAGE_NAME_LENGTH } from "@/constants/limits";
import { validateCard, type CardContent } from "./card";
import type { Database } from "./database";
import { truncateName } from "./name";
import { addPage } from "./page";
import { addStepSet } from "./stepSet";

/** New cards together with the page and the step set that hold them. */
export interface Manual {
    name: string;
    pageId: string;
    stepSetId: string;
    cards: (CardContent & { id: string })[];
}

export function addManual(database: Database, manual: Manual, createdAt: string): Database {
    const { name, pageId, stepSetId } = manual;
    const cards = manual.cards.map((card) => validateCard({ ...card, isSeed: false, createdAt, updatedAt: createdAt }));
    const cardIds = cards.map((card) => card.id);
    return {
        cards: [...database.cards, ...cards],
        pages: addPage(database.pages, { id: pageId, name: truncateName(name, MAX_PAGE_NAME_LENGTH), cardIds }),
        stepSets: addStepSet(database.stepSets, { id: stepSetId, name, cardIds, updatedAt: createdAt }),
    };
}
