import { buildStepSet } from "@/test/helpers/builders";
import { addStepSet, duplicateStepSet, getCoverCardId, referencesCard, renameStepSet } from "./stepSet";

const stepSet = buildStepSet("Wash", ["step"], { coverCardId: "cover", rewardCardIds: ["reward"] });
const newFields = { id: "new", updatedAt: "2027-06-01T00:00:00.000Z" };

it("addStepSet appends an empty set with a unique name", () => {
    const stepSets = addStepSet([stepSet], { ...newFields, name: " Wash " });

    expect(stepSets[1]).toEqual(buildStepSet("Wash (2)", [], { ...newFields, order: 1 }));
});

it("duplicateStepSet copies the steps, the cover and the rewards", () => {
    const stepSets = duplicateStepSet([stepSet], "Wash", newFields);

    expect(stepSets[1]).toEqual({ ...stepSet, ...newFields, name: "Wash (2)", order: 1 });
});

it("duplicateStepSet shortens the name to stay within 40 characters", () => {
    const name = "a".repeat(40);

    expect(duplicateStepSet([buildStepSet(name)], name, newFields)[1].name).toBe(`${"a".repeat(36)} (2)`);
});

it("renameStepSet sets the name and updatedAt", () => {
    const { updatedAt } = newFields;

    expect(renameStepSet([stepSet], "Wash", "Bath", updatedAt)).toEqual([{ ...stepSet, name: "Bath", updatedAt }]);
});

it("renameStepSet keeps the record when the name is the current one", () => {
    expect(renameStepSet([stepSet], "Wash", "Wash", newFields.updatedAt)[0]).toBe(stepSet);
});

it.each([
    ["cover", stepSet],
    ["first", buildStepSet("Wash", ["first", "second"])],
    [null, buildStepSet("Wash")],
])("getCoverCardId returns %s", (expected, input) => {
    expect(getCoverCardId(input)).toBe(expected);
});

it.each([
    ["step", true],
    ["cover", true],
    ["reward", true],
    ["other", false],
])("referencesCard for the %s card is %s", (cardId, expected) => {
    expect(referencesCard(stepSet, cardId)).toBe(expected);
});
