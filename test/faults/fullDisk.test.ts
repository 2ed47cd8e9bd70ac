import { getMediaPaths } from "@/models/card";
import { combineFaults, failAtIndex, rejectEvery } from "./faultInjector";
import { buildDraft, importPhoto, importVoice } from "./drafts";
import { launchApp, relaunchApp, waitForSave, waitUntilIdle } from "./harness";
import { findCardByName, listMissingMedia, listPaths } from "./queries";

const TOWEL_PATHS = ["media/Towel-1.jpg", "media/Towel-2.jpg", "media/Towel-3.m4a"];

const rejectWrites = combineFaults(rejectEvery("setItem"), rejectEvery("writeText"), rejectEvery("importFile"));

async function launchWithFailedRename() {
    const app = await launchApp();
    app.injectFault(rejectWrites);
    app.actions.renameStepSet("Wash", "Bath");
    await waitUntilIdle();
    return app;
}

/** Rejects a write unless deletions have freed the space for its text. */
function limitToUsedSpace({ keyValueStore, fileStore }) {
    const getUsedSize = () => [...keyValueStore.values.values(), ...fileStore.files.values()].join("").length;
    const capacity = getUsedSize();
    return ({ name, args }) =>
        ["setItem", "writeText"].includes(name) && getUsedSize() + args[1].length > capacity ? "reject" : undefined;
}

describe("a failed write", () => {
    it("is reported once", async () => {
        expect((await launchWithFailedRename()).errors).toEqual(["saveFailed"]);
    });

    it("keeps the state", async () => {
        expect((await launchWithFailedRename()).getDatabase().stepSets[0].name).toBe("Bath");
    });

    it.each([
        ["the next change", (app) => app.actions.addPage("School")],
        ["a change of the settings", (app) => app.actions.updatePreferences({ soundOn: false })],
        ["going to the background", (app) => app.actions.flushWrites()],
    ])("is retried on %s", async (_title, triggerRetry) => {
        const app = await launchWithFailedRename();
        app.clearFault();

        await triggerRetry(app);
        await waitForSave();

        expect((await relaunchApp(app)).getDatabase().stepSets[0].name).toBe("Bath");
    });

    it("keeps a card whose draft files were already moved, and stores it on the retry", async () => {
        const app = await launchApp();
        const draft = buildDraft(app, "Brush", await importPhoto(app));
        app.injectFault(rejectWrites);
        await app.actions.saveCard(draft);
        await app.actions.flushWrites();
        app.clearFault();

        await app.actions.flushWrites();

        const { visualPath } = findCardByName(await relaunchApp(app), "Brush");
        expect(app.device.fileStore.files.get(visualPath)).toBe("picked at 1600");
    });

    it("that reached the disk keeps the media it refers to", async () => {
        const app = await launchApp();
        app.injectFault(({ name }) => ({ setItem: "rejectAfterEffect" })[name]);
        await app.actions.saveVoice("Soap", await importVoice(app));
        await waitForSave();
        app.injectFault(rejectEvery("setItem"));

        await app.actions.saveVoice("Soap", await importVoice(app));
        await app.actions.flushWrites();

        expect(listMissingMedia(app.device)).toEqual([]);
    });
});

describe("a failed move of the second draft file", () => {
    async function launchWithFailedMove() {
        const app = await launchApp();
        const draft = buildDraft(app, "Brush", await importPhoto(app));
        app.injectFault(failAtIndex(1, "reject"));
        return { app, draft, isSaved: await app.actions.saveCard(draft) };
    }

    it("refuses the save with a message", async () => {
        const { app, isSaved } = await launchWithFailedMove();

        expect([isSaved, app.errors]).toEqual([false, ["saveFailed"]]);
    });

    it("keeps the draft files at their paths", async () => {
        const { app, draft } = await launchWithFailedMove();

        expect(listPaths(app.device, "drafts")).toEqual(getMediaPaths(draft.content).sort());
    });

    it("lets the same draft be saved again", async () => {
        const { app, draft } = await launchWithFailedMove();

        expect(await app.actions.saveCard(draft)).toBe(true);
    });
});

describe("deleting a card to free space", () => {
    async function deleteSoapWithFault(createFault) {
        const app = await launchApp();
        app.injectFault(createFault(app.device));
        app.actions.deleteCard("Soap");
        await waitForSave();
        return app;
    }

    it("deletes its media although no snapshot can be written", async () => {
        const app = await deleteSoapWithFault(() => rejectEvery("writeText"));

        expect(listPaths(app.device, "media")).toEqual(TOWEL_PATHS);
    });

    it("succeeds on the retry although the disk has no free space at all", async () => {
        const app = await deleteSoapWithFault(limitToUsedSpace);

        await app.actions.flushWrites();

        expect(listPaths(app.device, "media")).toEqual(TOWEL_PATHS);
    });

    it("deletes the other files when one cannot be deleted", async () => {
        const app = await deleteSoapWithFault(() => rejectEvery("deleteFile", "media/Soap-1.jpg"));

        expect(listPaths(app.device, "media")).toEqual(["media/Soap-1.jpg", ...TOWEL_PATHS]);
    });

    it("retries a failed deletion on the next save", async () => {
        const app = await deleteSoapWithFault(() => rejectEvery("deleteFile"));
        app.clearFault();

        app.actions.addPage("School");
        await waitForSave();

        expect(listPaths(app.device, "media")).toEqual(TOWEL_PATHS);
    });
});

it("deletes the partial file of a failed snapshot", async () => {
    const app = await launchApp();
    app.injectFault(({ name }) => ({ writeText: "rejectAfterEffect" })[name]);

    app.actions.addPage("School");
    await waitUntilIdle();

    expect(listPaths(app.device, "snapshots")).not.toContain("snapshots/staging.tmp");
});
