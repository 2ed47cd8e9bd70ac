import { getMediaPaths } from "@/models/card";
import { createPickedMedia } from "@/test/helpers/pickedMedia";
import { buildDraft, importVoice } from "./drafts";
import { buildDefaultDatabase, createDevice, launchApp, relaunchApp, waitForSave } from "./harness";
import { findCardByName, getCardNames } from "./queries";

async function launchWithMovieCard() {
    const app = await launchApp();
    const visual = await app.actions.importVisual(
        createPickedMedia(app.device, { type: "movie", extension: "mp4", durationMs: 3000 }),
    );
    await app.actions.saveCard(buildDraft(app, "Brush", { ...visual, voicePath: await importVoice(app) }));
    await waitForSave();
    return app;
}

function launchWithoutSoapMedia() {
    const device = createDevice();
    device.fileStore.files.delete("media/Soap-1.jpg");
    device.fileStore.files.delete("media/Soap-3.m4a");
    return launchApp(device);
}

describe("a card whose media files are missing", () => {
    it("loads unchanged", async () => {
        expect((await launchWithoutSoapMedia()).getDatabase()).toEqual(buildDefaultDatabase());
    });

    it("can be renamed", async () => {
        const app = await launchWithoutSoapMedia();
        const content = { ...findCardByName(app, "Soap"), nameByLang: { en: "Foam" } };

        await app.actions.saveCard({ cardId: "Soap", content, pageIds: [] });

        expect(getCardNames(app)).toEqual(["Foam", "Towel"]);
    });

    it("can be deleted", async () => {
        const app = await launchWithoutSoapMedia();

        app.actions.deleteCard("Soap");
        await waitForSave();

        expect(getCardNames(await relaunchApp(app))).toEqual(["Towel"]);
    });
});

it("stores no absolute URI", async () => {
    const app = await launchWithMovieCard();

    expect(app.device.keyValueStore.values.get("database")).not.toContain("file:");
});

it("plays a voice from the new location after the documents directory moved", async () => {
    const firstApp = await launchWithMovieCard();
    firstApp.device.fileStore.getUri = (path) => `file:///moved/${path}`;
    const app = await relaunchApp(firstApp);

    app.actions.playVoice(findCardByName(app, "Brush").voicePath);

    expect(app.device.voicePlayer.playVoice.mock.calls[0][0]).toMatch(/^file:\/\/\/moved\/media\//);
});

it("has its own copy of every file when the cache and the picked original are gone", async () => {
    const app = await launchWithMovieCard();

    app.device.fileStore.temporaryFiles.clear();

    const paths = getMediaPaths(findCardByName(await relaunchApp(app), "Brush"));
    expect(paths.map((path) => app.device.fileStore.files.get(path))).toEqual(["picked", "movie frame", "voice"]);
});
