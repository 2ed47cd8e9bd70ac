import type { Card, CardContent } from "./card";
import { indexById, updateById } from "./list";
import { setCardPages, type Page } from "./page";
import { filterCardReferences, referencesCard, type StepSet, type StepSetContent } from "./stepSet";

/** Immutable. A change keeps the identity of every record that it leaves alone; rendering and the locks rely on that. */
export interface Database {
    cards: Card[];
    pages: Page[];
    stepSets: StepSet[];
}

const cardIndexCache = new WeakMap<Card[], Map<string, Card>>();

export function findCard({ cards }: Database, cardId: string): Card | undefined {
    let cardsById = cardIndexCache.get(cards);
    if (!cardsById) {
        cardsById = indexById(cards);
        cardIndexCache.set(cards, cardsById);
    }
    return cardsById.get(cardId);
}

/** Replaces the content of the card `cardId`, or appends a new card with that id. */
export function upsertCard(database: Database, cardId: string, content: CardContent, updatedAt: string): Database {
    const cards = findCard(database, cardId)
        ? updateById(database.cards, cardId, (card) => ({ ...card, ...content, updatedAt }))
        : [...database.cards, { ...content, id: cardId, isSeed: false, createdAt: updatedAt, updatedAt }];
    return { ...database, cards };
}

export function deleteCard(database: Database, cardId: string, updatedAt: string): Database {
    return {
        cards: database.cards.filter((card) => card.id !== cardId),
        pages: setCardPages(database.pages, cardId, []),
        stepSets: database.stepSets.map((stepSet) =>
            referencesCard(stepSet, cardId)
                ? { ...filterCardReferences(stepSet, (id) => id !== cardId), updatedAt }
                : stepSet,
        ),
    };
}

/** Ids of deleted cards, which an undo entry can hold, are dropped from the result of `change`. */
export function updateStepSetContent(
    database: Database,
    stepSetId: string,
    change: (stepSet: StepSet) => Partial<StepSetContent>,
    updatedAt: string,
): Database {
    const hasCard = (cardId: string) => findCard(database, cardId) !== undefined;
    const stepSets = updateById(database.stepSets, stepSetId, (stepSet) =>
        filterCardReferences({ ...stepSet, ...change(stepSet), updatedAt }, hasCard),
    );
    return { ...database, stepSets };
}
