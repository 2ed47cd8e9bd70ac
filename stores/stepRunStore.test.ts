import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { createStores } from "./createStores";

beforeEach(() => jest.useFakeTimers());

/** Returns stores whose run of "Wash" has its first step done. */
function createRunningStores() {
    const stores = createStores(createFakeServices(), jest.fn());
    stores.databaseStore.setState(
        buildDatabase({
            cards: ["Soap", "Rub", "Dry"].map((name) => buildVoicedCard(name)),
            stepSets: [buildStepSet("Wash", ["Soap", "Rub", "Dry"]), buildStepSet("Bath", ["Soap", "Rub", "Dry"])],
        }),
    );
    stores.actions.startStepRun();
    stores.actions.completeStep(0);
    return stores;
}

it.each([
    ["opening another set", (actions) => actions.openStepSet("Bath")],
    ["inserting a step", (actions) => actions.insertStep("Wash", "Soap", 3)],
    ["moving a step", (actions) => actions.moveStep("Wash", 1, 2)],
    ["removing a step", (actions) => actions.removeStep("Wash", 2)],
    ["deleting a step's card", (actions) => actions.deleteCard("Dry")],
    ["deleting the open set", (actions) => actions.deleteStepSet("Wash")],
])("%s resets the run", (_description, performAction) => {
    const { actions, stepRunStore } = createRunningStores();
    performAction(actions);
    expect(stepRunStore.getState()).toEqual(stepRunStore.getInitialState());
});

it.each([
    ["opening the same set", (actions) => actions.openStepSet("Wash")],
    ["renaming the open set", (actions) => actions.renameStepSet("Wash", "Hands")],
    ["editing another set", (actions) => actions.removeStep("Bath", 0)],
    ["changing the layout", (actions) => actions.updatePreferences({ stepsLayout: "oneStep" })],
])("%s keeps the run", (_description, performAction) => {
    const { actions, stepRunStore } = createRunningStores();
    performAction(actions);
    expect(stepRunStore.getState().run).toEqual({ stepSetId: "Wash", focusedIndex: 1, doneIndexes: [0] });
});

it.each([
    ["playAndFocusStep", (actions) => actions.playAndFocusStep(2)],
    ["completeStep", (actions) => actions.completeStep(1)],
    ["revertStep", (actions) => actions.revertStep()],
    ["chooseReward", (actions) => actions.chooseReward(buildVoicedCard("Ball"))],
])("%s starts the voice before any state update", (_actionName, performAction) => {
    const { actions, services, stepRunStore, playbackStore } = createRunningStores();
    const events = [];
    services.voicePlayer.playVoice.mockImplementation(() => events.push("playVoice"));
    stepRunStore.subscribe(() => events.push("stateUpdate"));
    playbackStore.subscribe(() => events.push("stateUpdate"));

    performAction(actions);

    expect(events[0]).toBe("playVoice");
});

it("completeStep acts once when called twice with the same index", () => {
    const { actions, services } = createRunningStores();
    actions.completeStep(0);
    expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

it("reordering the step sets keeps the set that opened as the first one", () => {
    const { actions, stepRunStore } = createRunningStores();
    actions.moveStepSet(1, 0);
    expect(stepRunStore.getState().run.stepSetId).toBe("Wash");
});
