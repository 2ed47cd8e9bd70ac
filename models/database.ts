import { validateCard, type Card, type CardContent } from "./card";
import { hasSameItems, indexById, updateById } from "./list";
import { memoizeByReference } from "./memoize";
import { setCardPages, type Page } from "./page";
import { filterCardReferences, hasSameContent, referencesCard, type StepSet, type StepSetContent } from "./stepSet";

/** Immutable. A change keeps the identity of every record that it leaves alone; rendering and the locks rely on that. */
export interface Database {
    cards: Card[];
    pages: Page[];
    stepSets: StepSet[];
}

const getCardsById = memoizeByReference(indexById<Card>);

export function findCard({ cards }: Database, cardId: string): Card | undefined {
    return getCardsById(cards).get(cardId);
}

/** Keeps a late action from restoring a deleted card, whose media is gone, or from leaving a dangling id. */
export function assertCardExists(database: Database, cardId: string): void {
    if (!findCard(database, cardId)) throw new Error(`assertCardExists: no card has cardId "${cardId}"`);
}

export function hasSameRecords(left: Database, right: Database): boolean {
    return (
        hasSameItems(left.cards, right.cards) &&
        hasSameItems(left.pages, right.pages) &&
        hasSameItems(left.stepSets, right.stepSets)
    );
}

/** Replaces the content of the card `cardId`, or appends a new card with that id. */
export function upsertCard(database: Database, cardId: string, content: CardContent, updatedAt: string): Database {
    const previous = findCard(database, cardId);
    const { isSeed = false, createdAt = updatedAt } = previous ?? {};
    const card = validateCard({ ...content, id: cardId, isSeed, createdAt, updatedAt });
    const cards = previous ? updateById(database.cards, cardId, () => card) : [...database.cards, card];
    return { ...database, cards };
}

export function setCardVoice(
    database: Database,
    cardId: string,
    voicePath: string | null,
    updatedAt: string,
): Database {
    assertCardExists(database, cardId);
    return { ...database, cards: updateById(database.cards, cardId, (card) => ({ ...card, voicePath, updatedAt })) };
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
    const stepSets = updateById(database.stepSets, stepSetId, (stepSet) => {
        const changed = filterCardReferences({ ...stepSet, ...change(stepSet), updatedAt }, hasCard);
        return hasSameContent(stepSet, changed) ? stepSet : changed;
    });
    return { ...database, stepSets };
}
