import { createDefaultSettings } from "@/models/settings";
import { SCHEMA_VERSION } from "@/storage/migrations";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { rejectEvery } from "@/test/faults/faultInjector";
import { buildDraft, importPhoto, importVoice } from "@/test/faults/drafts";
import { createDevice, launchApp, waitForSave, waitUntilIdle } from "@/test/faults/harness";
import { getCardNames, listPaths, STARTER_NAMES, takeOperationsNamed } from "@/test/faults/queries";
import { buildCard, buildCards, buildDatabase } from "@/test/helpers/builders";

describe("a first run", () => {
    it("shows the seed without an issue", async () => {
        const app = await launchApp(createFakeServices());

        expect([getCardNames(app), app.getIssues()]).toEqual([STARTER_NAMES, []]);
    });

    it("has the default settings in the device's language", async () => {
        const app = await launchApp(createFakeServices({ getDeviceLanguage: () => "ja" }));

        expect(app.getSettings()).toEqual({ ...createDefaultSettings("en"), cardLanguage: "ja" });
    });

    it("stores the seed as revision 1", async () => {
        const app = await launchApp(createFakeServices());
        const data = app.getDatabase();

        await waitForSave();

        const document = JSON.parse(app.device.keyValueStore.values.get("database"));
        expect(document).toEqual({ schemaVersion: SCHEMA_VERSION, revision: 1, data });
    });

    it("reports no load issue when media is stored before the first write succeeds", async () => {
        const app = await launchApp(createFakeServices(), rejectEvery("setItem"));

        await app.actions.saveCard(buildDraft(app, "Brush", await importPhoto(app)));
        await waitUntilIdle();

        expect(app.getIssues()).toEqual([]);
    });

    it("turns the edit locks off again when a retry shows that the rejected reads hid no data", async () => {
        const app = await launchApp(createFakeServices(), rejectEvery("getItem"));
        app.clearFault();

        await app.actions.retryLoad();

        expect([app.getSettings(), app.getIssues()]).toEqual([createDefaultSettings("en"), []]);
    });
});

describe("a later launch", () => {
    it("does not reseed an empty database", async () => {
        expect(getCardNames(await launchApp(createDevice({ database: buildDatabase() })))).toEqual([]);
    });

    it("reads one copy of each document and no media before the first screen", async () => {
        const app = await launchApp(createDevice({ database: buildDatabase({ cards: buildCards(2000) }) }));

        expect(new Set(app.takeOperations())).toEqual(
            new Set([
                "getItem database",
                "getItem settings",
                "listFiles snapshots",
                "listFiles recovery",
                "listFiles drafts",
            ]),
        );
    });

    it("writes nothing without a change", async () => {
        const app = await launchApp();

        await app.actions.flushWrites();

        expect(takeOperationsNamed(app, "setItem", "writeText", "moveFile", "deleteFile")).toEqual([]);
    });

    it("writes the snapshots that are absent", async () => {
        const device = createDevice({ database: buildDatabase() });
        device.fileStore.files.clear();
        await launchApp(device);

        await waitUntilIdle();

        expect(listPaths(device, "snapshots")).toEqual(["snapshots/database-2.json", "snapshots/settings-2.json"]);
    });
});

it("loadData reads only once", async () => {
    const app = await launchApp();
    app.takeOperations();

    await app.actions.loadData();

    expect(app.takeOperations()).toEqual([]);
});

it("discardDraftFiles deletes draft files and no saved media", async () => {
    const app = await launchApp();
    const voicePath = await importVoice(app);

    await app.actions.discardDraftFiles([voicePath, "media/Soap-1.jpg"]);

    expect(takeOperationsNamed(app, "deleteFile")).toEqual([`deleteFile ${voicePath}`]);
});

it("keeps a file until no card refers to it", async () => {
    const cards = [buildCard("Soap"), buildCard("Foam", { visualPath: "media/Soap-1.jpg" })];
    const app = await launchApp(createDevice({ database: buildDatabase({ cards }) }));

    app.actions.deleteCard("Soap");
    await waitForSave();

    expect(listPaths(app.device, "media")).toEqual(["media/Foam-2.jpg", "media/Soap-1.jpg"]);
});
