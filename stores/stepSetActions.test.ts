import { STEP_SET_TEMPLATES } from "@/constants/stepSetTemplates";
import { createDevice, launchApp, relaunchApp, waitForSave } from "@/test/faults/harness";

it.each([
    ["insertStep", ["Towel", 0], ["Towel", "Soap", "Towel"]],
    ["insertStep", ["Soap", 2], ["Soap", "Towel", "Soap"]],
    ["moveStep", [0, 1], ["Towel", "Soap"]],
    ["removeStep", [0], ["Towel"]],
    ["setStepSetContent", [{ cardIds: [] }], []],
])("%s with %j stores the steps %j", async (actionName, args, expected) => {
    const app = await launchApp();

    app.actions[actionName]("Wash", ...args);
    await waitForSave();

    expect((await relaunchApp(app)).getDatabase().stepSets[0].cardIds).toEqual(expected);
});

it.each([
    ["addStepSet", "Bath", "Bath"],
    ["duplicateStepSet", "Wash (2)", "Wash"],
    ["addStepSetFromTemplate", "てあらい", STEP_SET_TEMPLATES[0]],
])("%s returns the id of the new set %s when the card language is Japanese", async (actionName, name, argument) => {
    const app = await launchApp(createDevice({ settings: { cardLanguage: "ja" } }));

    const id = app.actions[actionName](argument);

    expect(app.getDatabase().stepSets[1]).toMatchObject({ id, name });
});

it("addStepSet returns null when it is refused", async () => {
    expect((await launchApp()).actions.addStepSet("")).toBeNull();
});
