import { rejectEvery } from "./faultInjector";
import { buildDraft, importPhoto, importVoice } from "./drafts";
import { createDevice, launchApp, relaunchApp, waitUntilIdle } from "./harness";
import { findCardByName, listPaths } from "./queries";

/** Android ends the app while the camera is open and the draft has a recorded voice. */
async function relaunchDuringCapture() {
    const firstApp = await launchApp();
    const draft = buildDraft(firstApp, "Brush", { voicePath: await importVoice(firstApp) });
    await firstApp.actions.savePendingDraft(draft);
    return { app: await relaunchApp(firstApp), draft };
}

it("returns the pending draft after a relaunch", async () => {
    const { app, draft } = await relaunchDuringCapture();

    expect(await app.actions.loadPendingDraft()).toEqual(draft);
});

it("saves the restored draft with its voice and the new picture", async () => {
    const { app, draft } = await relaunchDuringCapture();
    await app.actions.clearPendingDraft();
    await waitUntilIdle();

    await app.actions.saveCard({ ...draft, content: { ...draft.content, ...(await importPhoto(app)) } });

    const { voicePath, visualPath } = findCardByName(app, "Brush");
    const { files } = app.device.fileStore;
    expect([files.get(voicePath), files.get(visualPath)]).toEqual(["voice", "picked at 1600"]);
});

it("returns null after clearPendingDraft", async () => {
    const { app } = await relaunchDuringCapture();

    await app.actions.clearPendingDraft();

    expect(await app.actions.loadPendingDraft()).toBeNull();
});

it("discards a truncated pending draft", async () => {
    const device = createDevice();
    device.fileStore.files.set("drafts/pending.json", '{"name":');
    const app = await launchApp(device);

    expect(await app.actions.loadPendingDraft()).toBeNull();

    expect(listPaths(device, "drafts")).toEqual([]);
});

it.each([
    ["savePendingDraft", "writeText", undefined],
    ["loadPendingDraft", "readText", null],
    ["clearPendingDraft", "deleteFile", undefined],
    ["discardDraftFiles", "deleteFile", undefined],
])("%s resolves although %s rejects", async (actionName, operationName, expected) => {
    const app = await launchApp(createDevice(), rejectEvery(operationName));

    expect(await app.actions[actionName](["drafts/voice.m4a"])).toBe(expected);
});

it("deletes the draft files of an earlier launch and keeps those of this launch", async () => {
    const firstApp = await launchApp();
    await importPhoto(firstApp);
    const app = await relaunchApp(firstApp);
    const voicePath = await importVoice(app);

    await waitUntilIdle();

    expect(listPaths(app.device, "drafts")).toEqual([voicePath]);
});
