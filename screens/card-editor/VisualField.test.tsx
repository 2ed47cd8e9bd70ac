import { screen } from "@testing-library/react-native";
import { UserError } from "@/models/userError";
import { openNewCard, pickFromAlbum, saveCard } from "@/test/helpers/cardEditor";
import { pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { createPickedMovie, createPickedPhoto, deferNextCall, getDraftFileContents } from "@/test/helpers/pickedMedia";
import { advanceTime } from "@/test/helpers/renderApp";

async function openNamedCard() {
    const services = await openNewCard();
    await typeText("Name", "Apple");
    return services;
}

describe("Album", () => {
    it("saves a photo", async () => {
        const services = await openNamedCard();
        await pickFromAlbum(services);
        expect(await saveCard(services)).toMatchObject({
            visualType: "photo",
            visualPath: expect.stringMatching(/^media\/.*\.jpg$/),
            text: null,
        });
    });

    it("saves a movie that rounds to 60 seconds", async () => {
        const services = await openNamedCard();
        await pickFromAlbum(services, [createPickedMovie(services, 60_400)]);
        expect((await saveCard(services)).visualType).toBe("movie");
    });

    it("refuses a longer movie", async () => {
        const services = await openNamedCard();
        await pickFromAlbum(services, [createPickedMovie(services, 61_000)]);
        expect(screen.getByText("Choose a video up to 60 seconds")).toBeOnTheScreen();
    });

    it("refuses an undecodable photo", async () => {
        const services = await openNamedCard();
        services.imageProcessor.resizeImage.mockRejectedValue(new Error("decoding failed"));
        await pickFromAlbum(services);
        expect(screen.getByText("This file cannot be opened")).toBeOnTheScreen();
    });

    it.each([
        ["cancelled", () => []],
        ["refused", (services) => [createPickedMovie(services, 61_000)]],
    ])("keeps the previous photo after a %s pick", async (_outcome, createFiles) => {
        const services = await openNamedCard();
        await pickFromAlbum(services);
        await pickFromAlbum(services, createFiles(services));
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card.visualPath)).toBe("photo.jpg at 1600");
    });

    it("deletes the draft files of a replaced photo", async () => {
        const services = await openNamedCard();
        await pickFromAlbum(services);
        await pickFromAlbum(services, [createPickedMovie(services)]);
        expect(getDraftFileContents(services)).toEqual(["movie.mp4", "movie frame"]);
    });

    it("explains a denied permission", async () => {
        const services = await openNamedCard();
        services.mediaPicker.pickFromAlbum.mockRejectedValue(new UserError("albumDenied"));
        await pressButton("Album");
        expect(screen.getByText("Allow photos in system settings")).toBeOnTheScreen();
    });
});

describe("during an import", () => {
    async function startImport() {
        const services = await openNamedCard();
        const finishImport = deferNextCall(services.imageProcessor.resizeImage);
        await pickFromAlbum(services);
        return { services, finishImport };
    }

    it("marks the preview as busy", async () => {
        await startImport();
        expect(screen.getByRole("img", { name: "Adding…" })).toBeBusy();
    });

    it.each(["Save", "Album", "Record"])("disables %s", async (name) => {
        await startImport();
        expect(screen.getByRole("button", { name })).toBeDisabled();
    });

    it("deletes the result when the draft is discarded", async () => {
        const { services, finishImport } = await startImport();
        await pressButton("Cancel");
        await pressButton("Discard");
        finishImport();
        await advanceTime(0);
        expect(getDraftFileContents(services)).toEqual([]);
    });
});

describe("Camera", () => {
    it.each([
        ["Take a photo", "photo"],
        ["Take a video", "movie"],
    ])("opens in the mode of %s", async (label, expectedType) => {
        const services = await openNamedCard();
        await pressButton("Camera");
        await pressButton(label);
        expect(services.mediaPicker.captureWithCamera).toHaveBeenCalledWith(expectedType);
    });

    it("saves the captured photo", async () => {
        const services = await openNamedCard();
        services.mediaPicker.captureWithCamera.mockResolvedValue([createPickedPhoto(services)]);
        await pressButton("Camera");
        await pressButton("Take a photo");
        expect((await saveCard(services)).visualType).toBe("photo");
    });

    it.each([
        ["cameraDenied", "Allow camera in system settings"],
        ["cameraUnavailable", "The camera cannot be opened"],
    ])("explains the error %s", async (code, expectedMessage) => {
        const services = await openNamedCard();
        services.mediaPicker.captureWithCamera.mockRejectedValue(new UserError(code));
        await pressButton("Camera");
        await pressButton("Take a photo");
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe("Text", () => {
    it("is the name when no visual is chosen", async () => {
        const services = await openNamedCard();
        expect(await saveCard(services)).toMatchObject({ visualType: "text", text: "Apple" });
    });

    it("starts as the name", async () => {
        await openNamedCard();
        await pressButton("Text");
        expect(screen.getByLabelText("Card text")).toHaveDisplayValue("Apple");
    });

    it("saves the typed text on the chosen background", async () => {
        const services = await openNamedCard();
        await pressButton("Text");
        await typeText("Card text", "Eat");
        await pressControl("radio", "Yellow");
        expect(await saveCard(services)).toMatchObject({ text: "Eat", bgColor: "#FFE066" });
    });

    it("replaces a photo", async () => {
        const services = await openNamedCard();
        await pickFromAlbum(services);
        await pressButton("Text");
        expect(await saveCard(services)).toMatchObject({ visualType: "text", visualPath: null, thumbnailPath: null });
    });

    it.each([
        [" ", "Enter the text to show"],
        ["a".repeat(41), "Use up to 40 characters"],
    ])("refuses the text %j", async (text, expectedMessage) => {
        await openNamedCard();
        await pressButton("Text");
        await typeText("Card text", text);
        await pressButton("Save");
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe("a denied permission links to the system settings", () => {
    it("for the album", async () => {
        const services = await openNamedCard();
        services.mediaPicker.pickFromAlbum.mockRejectedValue(new UserError("albumDenied"));
        await pressButton("Album");
        await pressButton("Open settings");
        expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it("for the camera", async () => {
        const services = await openNamedCard();
        services.mediaPicker.captureWithCamera.mockRejectedValue(new UserError("cameraDenied"));
        await pressButton("Camera");
        await pressButton("Take a photo");
        await pressButton("Open settings");
        expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
    });
});
