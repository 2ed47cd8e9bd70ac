export interface StepRun {
    stepSetId: string;
    focusedIndex: number;
    /** In order of completion. */
    doneIndexes: number[];
}

export function createStepRun(stepSetId: string): StepRun {
    return { stepSetId, focusedIndex: 0, doneIndexes: [] };
}
