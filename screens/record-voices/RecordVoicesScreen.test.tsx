import { screen } from "@testing-library/react-native";
import { UserError } from "@/models/userError";
import { createTemporaryFile } from "@/test/fakes/fakeServices";
import { buildCard, buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { recordVoice } from "@/test/helpers/cardEditor";
import { pressHardwareBack, setAppState } from "@/test/helpers/deviceEvents";
import { pressButton } from "@/test/helpers/interactions";
import { turnOnLock } from "@/test/helpers/locks";
import { advanceTime, getPlayedPaths, readStoredData } from "@/test/helpers/renderApp";
import { openEditMode } from "@/test/helpers/stepsEdit";

const cards = [buildCard("Wet"), buildVoicedCard("Soap"), buildCard("Rub"), buildCard("Dry")];

async function openRecordVoices({ cardIds = ["Wet", "Soap", "Rub", "Wet", "Dry"], settings } = {}) {
    const database = buildDatabase({ cards, stepSets: [buildStepSet("Wash hands", cardIds)] });
    const services = await openEditMode({ database, settings });
    await pressButton("Record voices");
    return services;
}

async function readVoicePath(services, cardId) {
    const database = await readStoredData(services, "database");
    return database.cards.find((card) => card.id === cardId).voicePath;
}

describe("the queue", () => {
    it("holds each silent card once", async () => {
        await openRecordVoices();
        expect(screen.getByText("Card 1 of 3")).toBeOnTheScreen();
    });

    it("shows the name even when tiles hide it", async () => {
        await openRecordVoices({ settings: { textPosition: "hidden" } });
        expect(screen.getByRole("heading", { name: "Wet" })).toBeOnTheScreen();
    });

    it("shows the empty state without a silent card", async () => {
        await openRecordVoices({ cardIds: ["Soap"] });
        expect(screen.getByText("No cards need a voice")).toBeOnTheScreen();
    });

    it("closes when the card edit lock is turned on", async () => {
        await openRecordVoices();
        await turnOnLock("cardEditLock");
        expect(screen.queryByText("Card 1 of 3")).toBeNull();
    });
});

describe.each([
    ["Stop", () => recordVoice()],
    ["Skip", () => pressButton("Skip")],
])("%s", (_control, finishCard) => {
    it("shows the next silent card", async () => {
        await openRecordVoices();
        await finishCard();
        expect(screen.getByRole("heading", { name: "Rub" })).toBeOnTheScreen();
    });

    it("returns to edit mode from the last card", async () => {
        await openRecordVoices({ cardIds: ["Wet"] });
        await finishCard();
        expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
    });
});

describe("a recording", () => {
    it.each([
        ["Stop is pressed", () => pressButton("Stop")],
        ["30 seconds pass", () => advanceTime(30_000)],
        ["Close is pressed", () => pressButton("Close")],
        ["Android's Back is pressed", pressHardwareBack],
        ["the app enters the background", () => setAppState("background")],
    ])("is saved when %s", async (_event, endRecording) => {
        const services = await openRecordVoices();
        await pressButton("Skip");
        await pressButton("Record");
        await advanceTime(2000);
        await endRecording();
        expect(await readVoicePath(services, "Rub")).toMatch(/^media\/Rub-\d+\.m4a$/);
    });

    it("stays on its card when it fails", async () => {
        const services = await openRecordVoices();
        services.voiceRecorder.stopRecording.mockRejectedValue(new UserError("recordingFailed"));
        await recordVoice();
        expect(screen.getByText("Card 1 of 3")).toBeOnTheScreen();
    });

    it("stays on its card when it cannot be saved", async () => {
        const services = await openRecordVoices();
        jest.spyOn(services.fileStore, "moveFile").mockRejectedValue(new Error("ENOSPC"));
        await recordVoice();
        expect(screen.getByText("Card 1 of 3")).toBeOnTheScreen();
    });
});

describe("the previous recording", () => {
    async function replaceRecording() {
        await pressButton("Record again");
        await advanceTime(2000);
        await pressButton("Stop");
    }

    it.each(["Play", "Record again"])("disables %s until there is one", async (name) => {
        await openRecordVoices();
        expect(screen.getByRole("button", { name })).toBeDisabled();
    });

    it("plays on Play", async () => {
        const services = await openRecordVoices();
        await recordVoice();
        await pressButton("Play");
        expect(getPlayedPaths(services)).toEqual([await readVoicePath(services, "Wet")]);
    });

    it("is replaced by Record again", async () => {
        const services = await openRecordVoices();
        await recordVoice();
        services.voiceRecorder.stopRecording.mockResolvedValue(createTemporaryFile(services.fileStore, "m4a", "new"));
        await replaceRecording();
        expect(services.fileStore.files.get(await readVoicePath(services, "Wet"))).toBe("new");
    });

    it("returns to the waiting card after Record again", async () => {
        await openRecordVoices();
        await recordVoice();
        await pressButton("Skip");
        await replaceRecording();
        expect(screen.getByRole("heading", { name: "Dry" })).toBeOnTheScreen();
    });
});
