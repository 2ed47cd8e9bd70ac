import type { StepSetTemplate } from "@/constants/stepSetTemplates";
import { moveItem } from "@/models/list";
import { deleteNamedItem, moveNamedItem } from "@/models/namedList";
import { addStepSet, duplicateStepSet, renameStepSet, type StepSet, type StepSetContent } from "@/models/stepSet";
import { createStepSetFromTemplate } from "@/models/stepSetTemplate";
import { updateStepSetContent } from "@/models/database";
import type { ApplyChange } from "./applyChange";
import type { StoreContext } from "./storeContext";

/** An action that creates a step set returns its id, or null when it is refused. */
export function createStepSetActions({ services, settingsStore }: StoreContext, applyChange: ApplyChange) {
    function changeStepSets(change: (stepSets: StepSet[], timestamp: string) => StepSet[]): boolean {
        return applyChange(({ stepSets }, timestamp) => ({ stepSets: change(stepSets, timestamp) }));
    }

    function changeContent(stepSetId: string, change: (stepSet: StepSet) => Partial<StepSetContent>): boolean {
        return applyChange((database, timestamp) => updateStepSetContent(database, stepSetId, change, timestamp));
    }

    return {
        addStepSet(name: string): string | null {
            const id = services.crypto.createUuid();
            return changeStepSets((stepSets, updatedAt) => addStepSet(stepSets, { id, name, updatedAt })) ? id : null;
        },
        addStepSetFromTemplate(template: StepSetTemplate): string | null {
            const stepSetId = services.crypto.createUuid();
            const language = settingsStore.getState().cardLanguage;
            const isApplied = applyChange((database, createdAt) =>
                createStepSetFromTemplate(database, template, { stepSetId, language, createdAt }),
            );
            return isApplied ? stepSetId : null;
        },
        duplicateStepSet(sourceId: string): string | null {
            const id = services.crypto.createUuid();
            return changeStepSets((stepSets, updatedAt) => duplicateStepSet(stepSets, sourceId, { id, updatedAt }))
                ? id
                : null;
        },
        renameStepSet: (stepSetId: string, name: string) =>
            changeStepSets((stepSets, timestamp) => renameStepSet(stepSets, stepSetId, name, timestamp)),
        moveStepSet: (fromIndex: number, toIndex: number) =>
            changeStepSets((stepSets) => moveNamedItem(stepSets, fromIndex, toIndex)),
        deleteStepSet: (stepSetId: string) => changeStepSets((stepSets) => deleteNamedItem(stepSets, stepSetId)),

        insertStep: (stepSetId: string, cardId: string, index: number) =>
            changeContent(stepSetId, ({ cardIds }) => ({ cardIds: cardIds.toSpliced(index, 0, cardId) })),
        appendStep: (stepSetId: string, cardId: string) =>
            changeContent(stepSetId, ({ cardIds }) => ({ cardIds: [...cardIds, cardId] })),
        moveStep: (stepSetId: string, fromIndex: number, toIndex: number) =>
            changeContent(stepSetId, ({ cardIds }) => ({ cardIds: moveItem(cardIds, fromIndex, toIndex) })),
        removeStep: (stepSetId: string, index: number) =>
            changeContent(stepSetId, ({ cardIds }) => ({ cardIds: cardIds.toSpliced(index, 1) })),
        /** Sets the steps, the cover or the rewards. */
        setStepSetContent: (stepSetId: string, content: Partial<StepSetContent>) =>
            changeContent(stepSetId, () => content),
    };
}
