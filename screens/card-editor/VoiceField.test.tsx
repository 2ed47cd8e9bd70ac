import { screen } from "@testing-library/react-native";
import { UserError } from "@/models/userError";
import { buildDatabase, buildVoicedCard } from "@/test/helpers/builders";
import { openNewCard, openStoredCard, pickFromAlbum, recordVoice, saveCard } from "@/test/helpers/cardEditor";
import { setAppState } from "@/test/helpers/deviceEvents";
import { pressButton, typeText } from "@/test/helpers/interactions";
import { deferNextCall, getDraftFileContents } from "@/test/helpers/pickedMedia";
import { advanceTime, getPlayedPaths } from "@/test/helpers/renderApp";

const database = buildDatabase({ cards: [buildVoicedCard("Apple")] });

async function startRecording() {
    const services = await openNewCard();
    await pressButton("Record");
    await advanceTime(3000);
    return services;
}

describe("recording", () => {
    it("shows the elapsed time", async () => {
        await startRecording();
        expect(screen.getByText("Recording, 0:03 / 0:30")).toBeOnTheScreen();
    });

    it("stops at 30 seconds and is kept", async () => {
        await startRecording();
        await advanceTime(27_000);
        expect(screen.getByText("Recorded, 0:30")).toBeOnTheScreen();
    });

    it.each([
        ["Stop is pressed", () => pressButton("Stop")],
        ["the app enters the background", () => setAppState("background")],
        ["the album opens", pickFromAlbum],
    ])("stops and is kept when %s", async (_event, interruptRecording) => {
        const services = await startRecording();
        await interruptRecording(services);
        expect(screen.getByText("Recorded, 0:03")).toBeOnTheScreen();
    });

    it("stops and is saved on Save", async () => {
        const services = await startRecording();
        await typeText("Name", "Apple");
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card.voicePath)).toBe("recording");
    });

    it("continues after a double tap on Record", async () => {
        const services = await openNewCard();
        await pressButton("Record");
        await pressButton("Stop");
        expect(services.voiceRecorder.stopRecording).not.toHaveBeenCalled();
    });

    it("starts after a permission prompt that put the app in the background", async () => {
        const services = await openNewCard();
        const grantPermission = deferNextCall(services.voiceRecorder.startRecording);
        await pressButton("Record");
        await setAppState("background");
        await setAppState("active");
        grantPermission();
        await advanceTime(0);
        expect(screen.getByText("Recording, 0:00 / 0:30")).toBeOnTheScreen();
    });

    it("stops the voice that is playing", async () => {
        const services = await openNewCard();
        await recordVoice();
        await pressButton("Play");
        await pressButton("Record");
        expect(services.voicePlayer.stopVoice).toHaveBeenCalledTimes(1);
    });

    it("deletes the draft file of the recording that it replaces", async () => {
        const services = await openNewCard();
        await recordVoice();
        await recordVoice();
        expect(getDraftFileContents(services)).toEqual(["recording"]);
    });
});

describe("discarding the draft during a recording", () => {
    async function discardDuringRecording() {
        const services = await startRecording();
        await pressButton("Cancel");
        await pressButton("Discard");
        return services;
    }

    it("releases the microphone", async () => {
        const services = await discardDuringRecording();
        expect(services.voiceRecorder.stopRecording).toHaveBeenCalledTimes(1);
    });

    it("leaves no draft file", async () => {
        const services = await discardDuringRecording();
        expect(getDraftFileContents(services)).toEqual([]);
    });
});

describe("failures", () => {
    async function denyMicrophone() {
        const services = await openNewCard();
        services.voiceRecorder.startRecording.mockRejectedValue(new UserError("microphoneDenied"));
        await pressButton("Record");
        return services;
    }

    it("explains a denied microphone", async () => {
        await denyMicrophone();
        expect(screen.getByText("Allow microphone in system settings")).toBeOnTheScreen();
    });

    it("links to the system settings", async () => {
        const services = await denyMicrophone();
        await pressButton("Open settings");
        expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it("keeps the stored voice when a new recording fails", async () => {
        const services = await openStoredCard("Apple", { database });
        services.voiceRecorder.stopRecording.mockRejectedValue(new UserError("recordingFailed"));
        await recordVoice();
        expect((await saveCard(services)).voicePath).toBe("media/Apple-3.m4a");
    });

    it("does not save the card when the recording that Save stops fails", async () => {
        const services = await startRecording();
        await typeText("Name", "Apple");
        services.voiceRecorder.stopRecording.mockRejectedValue(new UserError("recordingFailed"));
        expect(await saveCard(services)).toBeUndefined();
    });
});

describe("a recorded voice", () => {
    it("plays before it is saved", async () => {
        const services = await openNewCard();
        await recordVoice();
        await pressButton("Play");
        expect(getPlayedPaths(services)).toEqual([expect.stringMatching(/^drafts\/.*\.m4a$/)]);
    });

    it("explains why it does not play with sound off", async () => {
        await openStoredCard("Apple", { database, settings: { soundOn: false } });
        await pressButton("Play");
        expect(screen.getByText("Sound is off. Turn it on in Settings")).toBeOnTheScreen();
    });

    it("is removed from the card by Delete voice", async () => {
        const services = await openStoredCard("Apple", { database });
        await pressButton("Delete voice");
        expect((await saveCard(services)).voicePath).toBeNull();
    });
});
