import type { Database } from "@/models/database";
import type { StepSet } from "@/models/stepSet";

export function selectUnfiledCardIds({ cards, pages }: Pick<Database, "cards" | "pages">): string[] {
    const filedCardIds = new Set(pages.flatMap((page) => page.cardIds));
    return cards.map((card) => card.id).filter((cardId) => !filedCardIds.has(cardId));
}

/** Falls back to the first step set when `openStepSetId` is null or was deleted. */
export function selectOpenStepSet({ stepSets }: Database, openStepSetId: string | null): StepSet | undefined {
    return stepSets.find((stepSet) => stepSet.id === openStepSetId) ?? stepSets[0];
}
