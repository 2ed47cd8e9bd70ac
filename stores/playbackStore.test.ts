import { launchApp } from "@/test/faults/harness";

const STORE_NAMES = ["databaseStore", "settingsStore", "sessionStore", "playbackStore", "stepRunStore"];

/** Records the state updates and the storage operations that precede the start of a voice. */
function recordWorkBeforeVoice(app) {
    const updatedStoreNames = [];
    const onVoiceStart = jest.fn();
    STORE_NAMES.forEach((name) => app[name].subscribe(() => updatedStoreNames.push(name)));
    app.takeOperations();
    app.device.voicePlayer.playVoice.mockImplementation(() =>
        onVoiceStart([...updatedStoreNames, ...app.takeOperations()]),
    );
    return onVoiceStart;
}

it.each([
    ["playCard", (app) => app.actions.playCard(app.getDatabase().cards[0], "tile", { playsMovie: true })],
    ["playAndFocusStep", (app) => app.actions.playAndFocusStep(1)],
    ["completeStep", (app) => app.actions.completeStep(0)],
])("%s starts the voice before any state update or storage operation", async (_actionName, performAction) => {
    const app = await launchApp();
    app.actions.startStepRun();
    const onVoiceStart = recordWorkBeforeVoice(app);

    performAction(app);

    expect(onVoiceStart).toHaveBeenCalledWith([]);
});
