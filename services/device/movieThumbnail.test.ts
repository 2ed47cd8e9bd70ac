import { EventEmitter } from "node:events";
import { createVideoPlayer } from "expo-video";
import { createMovieThumbnail } from "./movieThumbnail";
import { encodeImage } from "./resizeImage";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("./resizeImage", () => ({ encodeImage: jest.fn() }));

let player;
let frame;

/** Like iOS, the player reports `status` after `replaceAsync` has resolved, and has no frames until it is ready. */
async function createThumbnailWithStatus(status) {
    const results = Promise.allSettled([createMovieThumbnail("movie.mp4", 480)]);
    await jest.advanceTimersByTimeAsync(100);
    player.status = status;
    player.emit("statusChange", { status });
    await jest.runAllTimersAsync();
    const [result] = await results;
    return result;
}

beforeEach(() => {
    jest.useFakeTimers();
    frame = { release: jest.fn() };
    player = Object.assign(new EventEmitter(), {
        replaceAsync: jest.fn().mockResolvedValue(),
        generateThumbnailsAsync: jest.fn(async () => (player.status === "readyToPlay" ? [frame] : [])),
        release: jest.fn(),
    });
    createVideoPlayer.mockReturnValue(player);
    encodeImage.mockImplementation(async (_image, maxSizePx, format) => `thumbnail-${maxSizePx}.${format}`);
});

describe("createMovieThumbnail", () => {
    it("encodes a frame once the movie is ready", async () => {
        const { value } = await createThumbnailWithStatus("readyToPlay");

        expect(value).toBe("thumbnail-480.jpg");
    });

    it("requests the first frame with both size limits", async () => {
        await createThumbnailWithStatus("readyToPlay");

        expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0], { maxWidth: 480, maxHeight: 480 });
    });

    it("resolves to null when a playable movie yields no frame", async () => {
        player.generateThumbnailsAsync.mockResolvedValue([]);

        const { value } = await createThumbnailWithStatus("readyToPlay");

        expect(value).toBeNull();
    });

    it("resolves to null when frame extraction fails", async () => {
        player.generateThumbnailsAsync.mockRejectedValue(new Error("NoSuchMethodError: close"));

        const { value } = await createThumbnailWithStatus("readyToPlay");

        expect(value).toBeNull();
    });

    it.each([
        ["error", "Cannot load the movie"],
        ["loading", "Timed out"],
    ])("rejects when the last status is %s", async (status, expectedMessage) => {
        const { reason } = await createThumbnailWithStatus(status);

        expect(reason.message).toContain(expectedMessage);
    });

    it.each(["readyToPlay", "error", "loading"])("releases the player when the last status is %s", async (status) => {
        await createThumbnailWithStatus(status);

        expect(player.release).toHaveBeenCalledTimes(1);
    });

    it("releases the frame", async () => {
        await createThumbnailWithStatus("readyToPlay");

        expect(frame.release).toHaveBeenCalledTimes(1);
    });
});
