import { screen } from "@testing-library/react-native";
import { UserError } from "@/models/userError";
import { pickFromAlbum } from "@/test/helpers/cardEditor";
import { pressButton } from "@/test/helpers/interactions";
import { createPickedMovie, createPickedPhoto, deferNextCall } from "@/test/helpers/pickedMedia";
import { advanceTime, readStoredData } from "@/test/helpers/renderApp";
import { openStepsFromPhotos, pickPhotos } from "@/test/helpers/stepsFromPhotos";
import { CAMERA_REOPEN_DELAY_MS } from "./useStepImport";

function countSteps() {
    return screen.queryAllByLabelText(/^Name of step \d+$/).length;
}

describe("Album", () => {
    it("keeps photos and movies in the order picked", async () => {
        const services = await openStepsFromPhotos();
        await pickFromAlbum(services, [
            createPickedPhoto(services, "b.jpg"),
            createPickedMovie(services),
            createPickedPhoto(services, "a.jpg"),
        ]);
        await pressButton("Save");
        const { cards } = await readStoredData(services, "database");
        expect(cards.map((card) => services.fileStore.files.get(card.visualPath))).toEqual([
            "b.jpg at 1600",
            "movie.mp4",
            "a.jpg at 1600",
        ]);
    });

    it("limits each pick to the steps that still fit", async () => {
        const services = await openStepsFromPhotos();
        await pickPhotos(services, 3);
        await pressButton("Album");
        expect(services.mediaPicker.pickFromAlbum.mock.calls).toEqual([[50], [47]]);
    });

    it("names the step limit when the list is full", async () => {
        const services = await openStepsFromPhotos();
        await pickPhotos(services, 50);
        await pressButton("Album");
        expect(screen.getByText("Steps can hold up to 50 cards")).toBeOnTheScreen();
    });
});

describe("a refused file", () => {
    async function pickOverlongMovieAndPhoto() {
        const services = await openStepsFromPhotos();
        await pickFromAlbum(services, [createPickedMovie(services, 61_000), createPickedPhoto(services)]);
    }

    it("is named with the reason", async () => {
        await pickOverlongMovieAndPhoto();
        expect(screen.getByRole("alert")).toHaveTextContent(/^movie\.mp4\s*Choose a video up to 60 seconds$/);
    });

    it("does not stop the other files", async () => {
        await pickOverlongMovieAndPhoto();
        expect(countSteps()).toBe(1);
    });
});

describe("during an import", () => {
    async function startImport() {
        const services = await openStepsFromPhotos();
        const finishFirstFile = deferNextCall(services.imageProcessor.resizeImage);
        await pickPhotos(services, 3);
        return { services, finishFirstFile };
    }

    async function cancelImport() {
        const { services, finishFirstFile } = await startImport();
        await pressButton("Stop adding");
        finishFirstFile();
        await advanceTime(0);
        return services;
    }

    it("shows the progress", async () => {
        await startImport();
        expect(screen.getByRole("progressbar")).toHaveAccessibleName("Adding 1 of 3…");
    });

    it("stops after the current file when cancelled", async () => {
        await cancelImport();
        expect(countSteps()).toBe(1);
    });

    it("leaves no temporary file when cancelled", async () => {
        const services = await cancelImport();
        expect(services.fileStore.temporaryFiles.size).toBe(0);
    });
});

describe("Camera", () => {
    async function openCamera(label) {
        await pressButton("Camera");
        await pressButton(label);
        await advanceTime(3 * CAMERA_REOPEN_DELAY_MS);
    }

    it("opens again after each photo until it is cancelled", async () => {
        const services = await openStepsFromPhotos();
        services.mediaPicker.captureWithCamera
            .mockResolvedValueOnce([createPickedPhoto(services)])
            .mockResolvedValueOnce([createPickedPhoto(services)]);
        await openCamera("Take photos");
        expect(countSteps()).toBe(2);
    });

    it("opens once for a movie", async () => {
        const services = await openStepsFromPhotos();
        services.mediaPicker.captureWithCamera.mockResolvedValueOnce([createPickedMovie(services)]);
        await openCamera("Take a video");
        expect(services.mediaPicker.captureWithCamera.mock.calls).toEqual([["movie"]]);
    });

    it("explains a denied permission", async () => {
        const services = await openStepsFromPhotos();
        services.mediaPicker.captureWithCamera.mockRejectedValue(new UserError("cameraDenied"));
        await openCamera("Take photos");
        expect(screen.getByText("Allow camera in system settings")).toBeOnTheScreen();
    });
});
