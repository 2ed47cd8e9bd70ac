import {
    completeStep,
    createStepRun,
    focusStep,
    getNextIndex,
    getProgressNumber,
    isRunComplete,
    revertStep,
} from "./stepRun";

const STEP_COUNT = 3;

function buildRun(focusedIndex, doneIndexes) {
    return { stepSetId: "Wash", focusedIndex, doneIndexes };
}

it("createStepRun focuses the first step", () => {
    expect(createStepRun("Wash")).toEqual(buildRun(0, []));
});

it("focusStep leaves doneIndexes unchanged", () => {
    expect(focusStep(buildRun(1, [0]), 2)).toEqual(buildRun(2, [0]));
});

describe("completeStep", () => {
    it.each([
        ["focuses the next step", buildRun(0, []), buildRun(1, [0])],
        ["skips a done step", buildRun(0, [1]), buildRun(2, [1, 0])],
        ["wraps round to the first unfinished step", buildRun(2, [0]), buildRun(1, [0, 2])],
        ["keeps focusedIndex after the last unfinished step", buildRun(2, [0, 1]), buildRun(2, [0, 1, 2])],
        ["only moves the focus from a done step", buildRun(0, [0]), buildRun(1, [0])],
    ])("%s", (_description, run, expectedRun) => {
        expect(completeStep(run, run.focusedIndex, STEP_COUNT)).toEqual(expectedRun);
    });

    it.each([
        ["index is not focusedIndex", buildRun(0, [])],
        ["every step is done", buildRun(2, [0, 1, 2])],
    ])("returns the same run when %s", (_description, run) => {
        expect(completeStep(run, 2, STEP_COUNT)).toBe(run);
    });
});

describe("revertStep", () => {
    it("reverts the step completed last, not the highest index", () => {
        expect(revertStep(buildRun(1, [2, 0]))).toEqual(buildRun(0, [2]));
    });

    it("returns the same run when no step is done", () => {
        const run = buildRun(1, []);
        expect(revertStep(run)).toBe(run);
    });
});

it("getNextIndex returns null when only the focused step is unfinished", () => {
    expect(getNextIndex(buildRun(1, [0, 2]), STEP_COUNT)).toBeNull();
});

it.each([
    [[], 1],
    [[2], 2],
    [[0, 1, 2], 3],
])("getProgressNumber for doneIndexes %j is %i", (doneIndexes, expectedNumber) => {
    expect(getProgressNumber(buildRun(2, doneIndexes), STEP_COUNT)).toBe(expectedNumber);
});

it.each([
    [[1, 2], false],
    [[1, 2, 0], true],
])("isRunComplete for doneIndexes %j is %s", (doneIndexes, expected) => {
    expect(isRunComplete(buildRun(0, doneIndexes), STEP_COUNT)).toBe(expected);
});
