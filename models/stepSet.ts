import * as z from "zod/mini";
import { MAX_STEP_SET_NAME_LENGTH } from "@/constants/limits";
import { hasSameItems } from "./list";
import { createUniqueName } from "./name";
import { getNames, renameNamedItem } from "./namedList";

export const stepSetSchema = z.object({
    id: z.string().check(z.minLength(1)),
    name: z.string().check(z.minLength(1)),
    order: z.int(),
    cardIds: z.array(z.string()),
    /** Null selects the first card. */
    coverCardId: z.nullable(z.string()),
    rewardCardIds: z.array(z.string()),
    updatedAt: z.string(),
});

export type StepSet = z.infer<typeof stepSetSchema>;

export type StepSetContent = Pick<StepSet, "cardIds" | "coverCardId" | "rewardCardIds">;

export type NewStepSet = Pick<StepSet, "id" | "name" | "updatedAt"> & Partial<StepSetContent>;

export function addStepSet(stepSets: StepSet[], stepSet: NewStepSet): StepSet[] {
    const name = createUniqueName(stepSet.name, getNames(stepSets), MAX_STEP_SET_NAME_LENGTH);
    return [
        ...stepSets,
        { cardIds: [], coverCardId: null, rewardCardIds: [], ...stepSet, name, order: stepSets.length },
    ];
}

export function duplicateStepSet(
    stepSets: StepSet[],
    sourceId: string,
    copy: Pick<StepSet, "id" | "updatedAt">,
): StepSet[] {
    const source = stepSets.find((stepSet) => stepSet.id === sourceId);
    if (!source) throw new Error(`duplicateStepSet: no step set has sourceId "${sourceId}"`);
    return addStepSet(stepSets, { ...source, ...copy });
}

export function renameStepSet(stepSets: StepSet[], stepSetId: string, name: string, updatedAt: string): StepSet[] {
    return renameNamedItem(stepSets, stepSetId, name, MAX_STEP_SET_NAME_LENGTH).map((stepSet, index) =>
        stepSet === stepSets[index] ? stepSet : { ...stepSet, updatedAt },
    );
}

export function hasSameContent(left: StepSetContent, right: StepSetContent): boolean {
    return (
        hasSameItems(left.cardIds, right.cardIds) &&
        left.coverCardId === right.coverCardId &&
        hasSameItems(left.rewardCardIds, right.rewardCardIds)
    );
}

export function getCoverCardId(stepSet: StepSet): string | null {
    return stepSet.coverCardId ?? stepSet.cardIds[0] ?? null;
}

/** True when the card is a step, the cover or a reward. */
export function referencesCard(stepSet: StepSet, cardId: string): boolean {
    return stepSet.cardIds.includes(cardId) || stepSet.coverCardId === cardId || stepSet.rewardCardIds.includes(cardId);
}

/** Drops each step, cover and reward whose card id fails `isKept`. */
export function filterCardReferences(stepSet: StepSet, isKept: (cardId: string) => boolean): StepSet {
    return {
        ...stepSet,
        cardIds: stepSet.cardIds.filter(isKept),
        coverCardId: stepSet.coverCardId !== null && isKept(stepSet.coverCardId) ? stepSet.coverCardId : null,
        rewardCardIds: stepSet.rewardCardIds.filter(isKept),
    };
}
