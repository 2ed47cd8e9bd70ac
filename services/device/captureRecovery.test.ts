import { entries } from "@/test/fakes/expoFileSystem";
import { addCaptureRecovery } from "./captureRecovery";

jest.mock("expo-file-system", () => require("@/test/fakes/expoFileSystem"));
jest.mock("./loadedMovie", () => ({ readLoadedMovie: async (_uri, readPlayer) => readPlayer({ duration: 3 }) }));

const PHOTO_URI = "file:///cache/ImagePicker/a.jpeg";
const MOVIE_URI = "file:///cache/ImagePicker/b.mp4";

function createPicker(overrides = {}) {
    return addCaptureRecovery({ captureWithCamera: async () => [], getPendingMedia: async () => [], ...overrides });
}

/** Starts a capture that never returns, as when the process is killed. */
function startInterruptedCapture() {
    void createPicker({ captureWithCamera: () => new Promise(() => {}) }).captureWithCamera("photo");
}

beforeEach(() => entries.clear());

describe("after an interrupted capture, getPendingMedia", () => {
    it.each([
        [PHOTO_URI, { type: "photo", durationMs: null }],
        [MOVIE_URI, { type: "movie", durationMs: 3000 }],
    ])("returns the camera's file %s", async (temporaryUri, expected) => {
        startInterruptedCapture();
        entries.set(temporaryUri, "bytes");

        await expect(createPicker().getPendingMedia()).resolves.toMatchObject([{ ...expected, temporaryUri }]);
    });

    it("returns that file only once", async () => {
        startInterruptedCapture();
        entries.set(PHOTO_URI, "bytes");
        await createPicker().getPendingMedia();

        await expect(createPicker().getPendingMedia()).resolves.toEqual([]);
    });

    it("ignores the empty file of a cancelled capture", async () => {
        startInterruptedCapture();
        entries.set(PHOTO_URI, "");

        await expect(createPicker().getPendingMedia()).resolves.toEqual([]);
    });

    it("ignores a file of an earlier pick", async () => {
        entries.set("file:///cache/ImagePicker/", null).set(PHOTO_URI, "bytes");
        startInterruptedCapture();

        await expect(createPicker().getPendingMedia()).resolves.toEqual([]);
    });
});

it("recovers nothing after a capture that returned", async () => {
    await createPicker().captureWithCamera("photo");
    entries.set(PHOTO_URI, "bytes");

    await expect(createPicker().getPendingMedia()).resolves.toEqual([]);
});

it("returns the picker's pending result of an album pick", async () => {
    const pendingMedia = [{ type: "photo", temporaryUri: PHOTO_URI }];
    const picker = createPicker({ getPendingMedia: async () => pendingMedia });

    await expect(picker.getPendingMedia()).resolves.toEqual(pendingMedia);
});
