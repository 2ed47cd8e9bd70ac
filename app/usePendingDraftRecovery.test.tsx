import { screen } from "@testing-library/react-native";
import { PENDING_DRAFT_PATH } from "@/storage/draftFiles";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { openNewCard, openStoredCard, pickFromAlbum, recordVoice, saveCard } from "@/test/helpers/cardEditor";
import { pressButton, typeText } from "@/test/helpers/interactions";
import { createPickedMovie, createPickedPhoto, deferNextCall, getDraftFileContents } from "@/test/helpers/pickedMedia";
import { readStoredData, relaunchApp, renderApp } from "@/test/helpers/renderApp";
import { openEditMode } from "@/test/helpers/stepsEdit";
import { openStepsFromPhotos, pickPhotos } from "@/test/helpers/stepsFromPhotos";

/** Opens the camera, ends the app before the camera returns, and relaunches with the photo as the pending result. */
async function relaunchDuringCapture(services, pendingMedia = [createPickedPhoto(services, "pending.jpg")]) {
    deferNextCall(services.mediaPicker.captureWithCamera);
    await pressButton("Camera");
    await pressButton(/^Take (a photo|photos)$/);
    services.mediaPicker.getPendingMedia.mockResolvedValueOnce(pendingMedia);
    await relaunchApp(services);
}

async function openVoicedDraft() {
    const services = await openNewCard();
    await typeText("Name", "Apple");
    await recordVoice();
    return services;
}

async function discardDraft() {
    await pressButton("Cancel");
    await pressButton("Discard");
}

describe("the card editor", () => {
    it("keeps a recording through two launches that end with the editor open", async () => {
        const services = await openVoicedDraft();
        await relaunchApp(services);
        await relaunchApp(services);
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card.voicePath)).toBe("recording");
    });

    it("keeps a recording through a launch that cannot read the settings", async () => {
        const services = await openVoicedDraft();
        const readSpies = [
            jest.spyOn(services.keyValueStore, "getItem").mockRejectedValue(new Error("EIO")),
            jest.spyOn(services.fileStore, "listFiles").mockRejectedValue(new Error("EIO")),
        ];
        await relaunchApp(services);
        readSpies.forEach((spy) => spy.mockRestore());
        await relaunchApp(services);
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card.voicePath)).toBe("recording");
    });

    it("reopens with the previous draft after a truncated write", async () => {
        const services = await openVoicedDraft();
        jest.spyOn(services.fileStore, "writeText").mockImplementationOnce(async (path) => {
            services.fileStore.files.set(path, "{");
            throw new Error("ENOSPC");
        });
        await typeText("Name", "Apple pie");
        await relaunchApp(services);
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Apple");
    });

    it("reopens with the draft when the camera was cancelled", async () => {
        const services = await openVoicedDraft();
        await relaunchDuringCapture(services, []);
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Apple");
    });

    it.each([
        ["visualPath", "pending.jpg at 1600"],
        ["voicePath", "recording"],
    ])("saves the recovered %s", async (field, expectedContent) => {
        const services = await openVoicedDraft();
        await relaunchDuringCapture(services);
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card[field])).toBe(expectedContent);
    });

    it("continues to edit the same card", async () => {
        const services = await openStoredCard("Apple", { database: buildDatabase({ cards: [buildCard("Apple")] }) });
        await relaunchDuringCapture(services);
        expect((await saveCard(services)).id).toBe("Apple");
    });

    it("returns to the canvas with a card that was started there", async () => {
        const services = await openEditMode({ database: buildDatabase({ stepSets: [buildStepSet("Morning")] }) });
        await pressButton("New card");
        await typeText("Name", "Apple");
        await relaunchDuringCapture(services);
        await pressButton("Save");
        expect(screen.getByRole("button", { name: "Step 1: Apple" })).toBeOnTheScreen();
    });

    it("deletes the recovered files on Discard", async () => {
        const services = await openVoicedDraft();
        await relaunchDuringCapture(services);
        await discardDraft();
        expect(getDraftFileContents(services)).toEqual([]);
    });
});

describe("Steps from photos", () => {
    it("adds the pending photo after the earlier ones", async () => {
        const services = await openStepsFromPhotos();
        await pickPhotos(services, 1);
        await relaunchDuringCapture(services);
        await pressButton("Save");
        const { cards } = await readStoredData(services, "database");
        expect(cards.map((card) => services.fileStore.files.get(card.visualPath))).toEqual([
            "1.jpg at 1600",
            "pending.jpg at 1600",
        ]);
    });

    it("keeps the imported photos when the app ends during the import of a later file", async () => {
        const services = await openStepsFromPhotos();
        deferNextCall(services.imageProcessor.createMovieThumbnail);
        await pickFromAlbum(services, [
            createPickedPhoto(services),
            createPickedPhoto(services),
            createPickedMovie(services),
        ]);
        await relaunchApp(services);
        expect(screen.getByText("2 cards")).toBeOnTheScreen();
    });

    it("does not restore a removed step", async () => {
        const services = await openStepsFromPhotos();
        await pickPhotos(services, 3);
        await pressButton("Remove step 1");
        await pressButton("Remove");
        await relaunchApp(services);
        expect(screen.getByText("2 cards")).toBeOnTheScreen();
    });

    it("opens the recovered step set after Save", async () => {
        const services = await openStepsFromPhotos();
        await relaunchDuringCapture(services);
        await pressButton("Save");
        expect(screen.getByText("1 / 1")).toBeOnTheScreen();
    });
});

describe("a launch starts on Top", () => {
    it.each([
        ["card editor", openNewCard],
        ["Steps from photos", openStepsFromPhotos],
    ])("after an untouched %s", async (_screenName, openForm) => {
        await relaunchApp(await openForm());
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });

    it.each([
        ["Save", saveCard],
        ["Discard", discardDraft],
    ])("after %s", async (_buttonName, closeEditor) => {
        const services = await openVoicedDraft();
        await closeEditor(services);
        await relaunchApp(services);
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });

    it.each(['{"type":"card","val', '{"type":"card","values":{}}'])("with the invalid draft %s", async (text) => {
        const services = createFakeServices();
        services.fileStore.files.set(PENDING_DRAFT_PATH, text);
        await renderApp({ services });
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });
});
