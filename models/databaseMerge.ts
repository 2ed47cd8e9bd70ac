import { MAX_REWARD_COUNT, MAX_STEP_COUNT } from "@/constants/limits";
import type { Card } from "./card";
import { findCard, type Database } from "./database";
import { indexById } from "./list";
import type { Page } from "./page";
import { referencesCard, type StepSet } from "./stepSet";

interface MergeRules<Item> {
    isUnchanged(item: Item, baseItem: Item | undefined): boolean;
    /** Combines a record that both sides changed. */
    resolveConflict(current: Item, recovered: Item, baseItem: Item | undefined): Item;
}

function isEqual(left: unknown, right: unknown): boolean {
    return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** A three-way merge by id. A deletion on one side holds unless the other side changed the record. */
function mergeRecords<Item extends { id: string }>(
    currentItems: Item[],
    recoveredItems: Item[],
    baseItems: Item[],
    { isUnchanged, resolveConflict }: MergeRules<NoInfer<Item>>,
): Item[] {
    const currentById = indexById(currentItems);
    const recoveredById = indexById(recoveredItems);
    const baseById = indexById(baseItems);

    return [...indexById([...recoveredItems, ...currentItems]).values()].flatMap((item) => {
        const current = currentById.get(item.id);
        const recovered = recoveredById.get(item.id);
        const base = baseById.get(item.id);

        if (!current || !recovered) return base && isUnchanged(item, base) ? [] : [item];
        if (isUnchanged(current, base)) return [recovered];
        if (isUnchanged(recovered, base)) return [current];
        return [resolveConflict(current, recovered, base)];
    });
}

/** Every seeding gives the starter cards the same ids and new timestamps. */
function isCardUnchanged(card: Card, baseCard: Card | undefined): boolean {
    return (card.isSeed && card.updatedAt === card.createdAt) || isEqual(card, baseCard);
}

/** The later edit wins. An edit of a reseeded starter card never saw the earlier voice, so that voice is kept. */
function resolveCardConflict(current: Card, recovered: Card): Card {
    const [earlier, later] = recovered.updatedAt > current.updatedAt ? [current, recovered] : [recovered, current];
    const isReseeded = earlier.createdAt !== later.createdAt;
    return isReseeded ? { ...later, voicePath: later.voicePath ?? earlier.voicePath } : later;
}

function resolvePageConflict(current: Page, recovered: Page, base: Page | undefined): Page {
    const baseCardIds = new Set(base?.cardIds);
    const addedCardIds = current.cardIds.filter((cardId) => !baseCardIds.has(cardId));
    return {
        id: current.id,
        name: current.name === base?.name ? recovered.name : current.name,
        order: current.order === base?.order ? recovered.order : current.order,
        cardIds: [...new Set([...recovered.cardIds, ...addedCardIds])],
    };
}

/** The later edit wins. Cards in `restoredCardIds` were unreadable during that edit, and return to their indexes. */
function resolveStepSetConflict(current: StepSet, recovered: StepSet, restoredCardIds: Set<string>): StepSet {
    if (recovered.updatedAt > current.updatedAt) return recovered;

    function restoreCardIds(currentIds: string[], recoveredIds: string[], maxCount: number): string[] {
        const cardIds = [...currentIds];
        for (const [index, cardId] of recoveredIds.entries()) {
            if (restoredCardIds.has(cardId) && cardIds.length < maxCount) cardIds.splice(index, 0, cardId);
        }
        return cardIds;
    }

    const isCoverRestored = recovered.coverCardId !== null && restoredCardIds.has(recovered.coverCardId);
    return {
        ...current,
        cardIds: restoreCardIds(current.cardIds, recovered.cardIds, MAX_STEP_COUNT),
        coverCardId: current.coverCardId ?? (isCoverRestored ? recovered.coverCardId : null),
        rewardCardIds: restoreCardIds(current.rewardCardIds, recovered.rewardCardIds, MAX_REWARD_COUNT),
    };
}

/**
 * Combines `recovered`, a copy that has become readable, with `current`, which the user derived from `base` in the
 * meantime. Pass the result to `repairDatabase`.
 */
export function mergeDatabases(current: Database, recovered: Database, base: Database): Database {
    const restoredCardIds = new Set(recovered.cards.map((card) => card.id).filter((id) => !findCard(current, id)));

    const cards = mergeRecords(current.cards, recovered.cards, base.cards, {
        isUnchanged: isCardUnchanged,
        resolveConflict: resolveCardConflict,
    });
    const pages = mergeRecords(current.pages, recovered.pages, base.pages, {
        isUnchanged: isEqual,
        resolveConflict: resolvePageConflict,
    });
    const stepSets = mergeRecords(current.stepSets, recovered.stepSets, base.stepSets, {
        isUnchanged: isEqual,
        resolveConflict: (currentSet, recoveredSet) =>
            resolveStepSetConflict(currentSet, recoveredSet, restoredCardIds),
    });

    // A card that one side deleted stays while a page or a step set of the other side refers to it.
    const cardsById = indexById(cards);
    const isReferenced = (cardId: string) =>
        pages.some((page) => page.cardIds.includes(cardId)) ||
        stepSets.some((stepSet) => referencesCard(stepSet, cardId));
    const retainedCards = [...indexById([...current.cards, ...recovered.cards]).values()].filter(
        (card) => !cardsById.has(card.id) && isReferenced(card.id),
    );

    return { cards: [...cards, ...retainedCards], pages, stepSets };
}
