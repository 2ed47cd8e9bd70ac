import { LOCKED_SETTINGS } from "@/test/helpers/passcode";
import { createPickedMedia } from "@/test/helpers/pickedMedia";
import { DAMAGES, damageEveryCopy, damageStoredValue, simulateAppUpdate } from "./damage";
import { blockWrites, failAtIndex, rejectEvery } from "./faultInjector";
import { importPhoto, saveTextCard } from "./drafts";
import { buildDefaultDatabase, createDevice, launchApp, relaunchApp, waitForSave, waitUntilIdle } from "./harness";
import { getCardNames, listPaths, STARTER_NAMES } from "./queries";

const USER_CONTENT_PATTERN = /Soap|Grandma|picked/;

/** The user's data is in every directory and in the cache, and a recovery file is readable but not merged. */
async function launchWithDataInEveryDirectory() {
    const device = createDevice();
    damageStoredValue(device, "database", DAMAGES.newerVersion);
    const app = await launchApp(device);
    await saveTextCard(app, "Grandma");
    await importPhoto(app);
    await app.actions.savePendingDraft({ name: "Grandma" });
    await waitUntilIdle();
    createPickedMedia(device);
    simulateAppUpdate(device);
    app.takeOperations();
    return app;
}

/** Lists the keys, paths and URIs whose content is the user's. */
function locateUserContent({ keyValueStore, fileStore }) {
    const entries = [...keyValueStore.values, ...fileStore.files, ...fileStore.temporaryFiles];
    return entries.filter(([, content]) => USER_CONTENT_PATTERN.test(content)).map(([location]) => location);
}

/** Stops a reset at each operation from its first write on, and collects what remains after a relaunch. */
async function locateContentAfterEachStop() {
    const referenceApp = await launchWithDataInEveryDirectory();
    await referenceApp.actions.resetDatabase();
    const operations = referenceApp.takeOperations();

    const locations = [];
    for (let index = operations.indexOf("setItem database"); index < operations.length; index++) {
        const app = await launchWithDataInEveryDirectory();
        app.injectFault(failAtIndex(index, "stop"));
        void app.actions.resetDatabase();
        await waitUntilIdle();
        await (await relaunchApp(app)).actions.flushWrites();
        locations.push(...locateUserContent(app.device));
    }
    return locations;
}

it("resolves to true when it succeeds", async () => {
    const app = await launchApp();

    expect(await app.actions.resetDatabase()).toBe(true);
});

it("replaces all cards, pages and step sets with the seed", async () => {
    const app = await launchApp();

    await app.actions.resetDatabase();

    expect(getCardNames(app)).toEqual(STARTER_NAMES);
    expect(app.getDatabase()).toMatchObject({ pages: [{ name: "My cards" }], stepSets: [] });
});

it("removes the user's content from the stored value, every directory and the caches", async () => {
    const app = await launchWithDataInEveryDirectory();

    await app.actions.resetDatabase();

    expect(locateUserContent(app.device)).toEqual([]);
});

it("finishes at the next launch wherever the app was stopped after the first write", async () => {
    expect(await locateContentAfterEachStop()).toEqual([]);
});

it("is not undone by a snapshot when the stored value is lost", async () => {
    const app = await launchApp();
    await app.actions.resetDatabase();
    damageStoredValue(app.device, "database", DAMAGES.missing);

    expect(getCardNames(await relaunchApp(app))).toEqual(STARTER_NAMES);
});

it("does not run again at the next launch", async () => {
    const app = await launchApp();
    await app.actions.resetDatabase();
    await app.actions.savePendingDraft("draft");

    expect(await (await relaunchApp(app)).actions.loadPendingDraft()).toBe("draft");
});

it("keeps the settings, the locks and the passcode", async () => {
    const settings = { ...LOCKED_SETTINGS, cardsPerRow: 5, cardEditLock: true, stepsEditLock: true };
    const app = await launchApp(createDevice({ settings }));
    app.sessionStore.setState({ isSettingsUnlocked: true });

    expect(await app.actions.resetDatabase()).toBe(true);
    await waitForSave();

    expect((await relaunchApp(app)).getSettings()).toMatchObject(settings);
});

it("is refused while Settings is locked", async () => {
    const app = await launchApp(createDevice({ settings: { settingsLock: true } }));

    expect(await app.actions.resetDatabase()).toBe(false);

    expect(app.errors).toEqual(["settingsLocked"]);
});

it("waits for a pending autosave and is not overwritten by it", async () => {
    const app = await launchApp();
    const unblockWrites = blockWrites(app);
    app.actions.renameStepSet("Wash", "Bath");
    await waitForSave();
    app.clearFault();

    void app.actions.resetDatabase();
    await waitForSave();
    unblockWrites();
    await waitUntilIdle();

    expect(locateUserContent(app.device)).toEqual([]);
});

it("touches no storage while an autosave is writing", async () => {
    const app = await launchApp();
    blockWrites(app);
    app.actions.renameStepSet("Wash", "Bath");
    await waitForSave();
    app.takeOperations();

    void app.actions.resetDatabase();
    await waitUntilIdle();

    expect(app.takeOperations()).toEqual([]);
});

it("keeps the state when its write fails", async () => {
    const app = await launchApp(createDevice(), rejectEvery("setItem"));

    await app.actions.resetDatabase();

    expect(app.getDatabase()).toEqual(buildDefaultDatabase());
});

it.each(["setItem", "deleteFile", "clearCaches"])("reports a failure of %s", async (operationName) => {
    const app = await launchApp(createDevice(), rejectEvery(operationName));

    expect(await app.actions.resetDatabase()).toBe(false);

    expect(app.errors).toEqual(["resetFailed"]);
});

it("keeps a card that was created before the next launch finished the reset", async () => {
    const app = await launchApp(createDevice(), rejectEvery("clearCaches"));
    await app.actions.resetDatabase();
    await saveTextCard(app, "Brush");

    expect(getCardNames(await relaunchApp(app))).toEqual([...STARTER_NAMES, "Brush"]);
});

it("replaces a stored value that can never be read", async () => {
    const app = await launchApp(createDevice(), rejectEvery("getItem", "database"));

    await app.actions.resetDatabase();
    await saveTextCard(app, "Brush");

    expect(app.errors).toEqual([]);
});

describe("after a failed read", () => {
    async function resetUnreadableDatabase() {
        const device = createDevice();
        damageEveryCopy(device, "database", DAMAGES.truncated);
        const app = await launchApp(device);
        await app.actions.resetDatabase();
        return app;
    }

    it("deletes the protected media", async () => {
        expect(listPaths((await resetUnreadableDatabase()).device, "media")).toEqual([]);
    });

    it("clears the issue", async () => {
        expect((await resetUnreadableDatabase()).getIssues()).toEqual([]);
    });
});
