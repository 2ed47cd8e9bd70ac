import { STEP_SET_TEMPLATES } from "@/constants/stepSetTemplates";
import { EMPTY_CARD_CONTENT } from "@/models/card";
import { createSeedDatabase } from "@/models/seed";
import { createDevice, launchApp } from "@/test/faults/harness";
import { buildCard, buildDatabase, buildPage, buildStepSet, TIMESTAMP } from "@/test/helpers/builders";

const content = { ...EMPTY_CARD_CONTENT, nameByLang: { en: "Brush" } };
const database = buildDatabase({
    cards: [buildCard("Soap"), buildCard("Towel"), buildCard("Unused")],
    pages: [buildPage("Home", ["Soap", "Towel"]), buildPage("School")],
    stepSets: [buildStepSet("Wash", ["Soap", "Towel"]), buildStepSet("Dry")],
});

const CARD_AND_PAGE_ACTIONS = [
    ["saveCard", [{ cardId: null, content, pageIds: [] }]],
    ["saveVoice", ["Soap", "media/Soap-3.m4a"]],
    ["deleteCard", ["Unused"]],
    ["addPage", ["Park"]],
    ["renamePage", ["Home", "Park"]],
    ["movePage", [0, 1]],
    ["deletePage", ["School"]],
    ["copyCardToPage", ["Soap", "School"]],
    ["moveCardToPage", ["Soap", "Home", "School"]],
    ["moveCardWithinPage", ["Home", 0, 1]],
    ["removeCardFromPage", ["Soap", "Home"]],
];

const STEP_SET_ACTIONS = [
    ["addStepSet", ["Bath"]],
    ["duplicateStepSet", ["Wash"]],
    ["renameStepSet", ["Wash", "Bath"]],
    ["moveStepSet", [0, 1]],
    ["deleteStepSet", ["Wash"]],
    ["insertStep", ["Wash", "Soap", 0]],
    ["moveStep", ["Wash", 0, 1]],
    ["removeStep", ["Wash", 0]],
    ["setStepSetContent", ["Wash", { coverCardId: "Towel" }]],
];

const COMBINED_ACTIONS = [
    ["saveManual", ["Teeth", [content]]],
    ["saveCard", [{ cardId: null, content, pageIds: [], appendToStepSetId: "Wash" }]],
    ["deleteCard", ["Soap"]],
    ["addStepSetFromTemplate", [STEP_SET_TEMPLATES[0]]],
];

const launchWithSettings = (settings) => launchApp(createDevice({ database, settings }));

describe.each([
    ["cardEditLock", "cardEditLocked", CARD_AND_PAGE_ACTIONS, STEP_SET_ACTIONS],
    ["stepsEditLock", "stepsEditLocked", STEP_SET_ACTIONS, CARD_AND_PAGE_ACTIONS],
])("%s", (lockName, code, guardedActions, otherActions) => {
    it.each([...guardedActions, ...COMBINED_ACTIONS])("refuses %s", async (actionName, args) => {
        const app = await launchWithSettings({ [lockName]: true });

        await app.actions[actionName](...args);

        expect([app.errors, app.getDatabase()]).toEqual([[code], database]);
    });

    it.each(otherActions)("allows %s", async (actionName, args) => {
        const app = await launchWithSettings({ [lockName]: true });

        await app.actions[actionName](...args);

        expect(app.getDatabase()).not.toEqual(database);
    });
});

it("cardEditLock allows a template that restores no card", async () => {
    const settings = { cardEditLock: true };
    const app = await launchApp(createDevice({ database: createSeedDatabase("en", TIMESTAMP), settings }));

    app.actions.addStepSetFromTemplate(STEP_SET_TEMPLATES[0]);

    expect(app.getDatabase().stepSets).toHaveLength(1);
});

describe.each([
    ["renamePage", "Home"],
    ["renameStepSet", "Wash"],
])("managerActions.%s", (actionName, id) => {
    it.each([
        [true, { cardEditLock: true, stepsEditLock: true }, false],
        [false, { settingsLock: true }, false],
        [true, { settingsLock: true }, true],
    ])("returns %s with %j and isSettingsUnlocked %s", async (expected, settings, isSettingsUnlocked) => {
        const app = await launchWithSettings(settings);
        app.sessionStore.setState({ isSettingsUnlocked });

        expect(app.managerActions[actionName](id, "Renamed")).toBe(expected);
    });
});

it.each([
    ["renamePage", ["Home", "Home"]],
    ["renameStepSet", ["Wash", "Wash"]],
    ["copyCardToPage", ["Soap", "Home"]],
    ["moveCardWithinPage", ["Home", 1, 1]],
    ["moveStep", ["Wash", 1, 1]],
])("%s notifies no subscriber when it changes nothing", async (actionName, args) => {
    const app = await launchWithSettings({});
    const listener = jest.fn();
    app.databaseStore.subscribe(listener);

    app.actions[actionName](...args);

    expect(listener).not.toHaveBeenCalled();
});

it.each([
    ["saveCard", [{ cardId: "deleted", content, pageIds: [] }]],
    ["saveVoice", ["deleted", "media/Soap-3.m4a"]],
    ["copyCardToPage", ["deleted", "School"]],
    ["moveCardToPage", ["deleted", "Home", "School"]],
])("%s is refused for a deleted card", async (actionName, args) => {
    const app = await launchWithSettings({});

    expect(await app.actions[actionName](...args)).toBe(false);
});
