export interface StepRun {
    stepSetId: string;
    focusedIndex: number;
    /** In order of completion. */
    doneIndexes: number[];
}

export function createStepRun(stepSetId: string): StepRun {
    return { stepSetId, focusedIndex: 0, doneIndexes: [] };
}

export function focusStep(run: StepRun, index: number): StepRun {
    return index === run.focusedIndex ? run : { ...run, focusedIndex: index };
}

/** Returns the first unfinished step after the focused one, wrapping round, or null when there is no other. */
export function getNextIndex({ focusedIndex, doneIndexes }: StepRun, stepCount: number): number | null {
    for (let offset = 1; offset < stepCount; offset++) {
        const index = (focusedIndex + offset) % stepCount;
        if (!doneIndexes.includes(index)) return index;
    }
    return null;
}

/** Only the focused step can be completed. If it is already done, only the focus moves. */
export function completeStep(run: StepRun, index: number, stepCount: number): StepRun {
    if (index !== run.focusedIndex || isRunComplete(run, stepCount)) return run;
    return {
        ...run,
        focusedIndex: getNextIndex(run, stepCount) ?? index,
        doneIndexes: run.doneIndexes.includes(index) ? run.doneIndexes : [...run.doneIndexes, index],
    };
}

/** Makes the step that was completed last unfinished, and focuses it. */
export function revertStep(run: StepRun): StepRun {
    const lastDoneIndex = run.doneIndexes.at(-1);
    if (lastDoneIndex === undefined) return run;
    return { ...run, focusedIndex: lastDoneIndex, doneIndexes: run.doneIndexes.slice(0, -1) };
}

export function isRunComplete(run: StepRun, stepCount: number): boolean {
    return run.doneIndexes.length === stepCount;
}

/** The 3 of "3 / 7". It depends on the number of done steps, not on the focus. */
export function getProgressNumber(run: StepRun, stepCount: number): number {
    return Math.min(run.doneIndexes.length + 1, stepCount);
}
