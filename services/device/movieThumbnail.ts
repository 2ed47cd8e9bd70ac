import { createVideoPlayer, type VideoPlayer } from "expo-video";
import { logFailure } from "../logger";
import { encodeImage } from "./resizeImage";
import { waitWithTimeout } from "./waitWithTimeout";

const LOAD_TIMEOUT_MS = 15_000;

/** `replaceAsync` can resolve before the movie is loaded, and iOS generates no thumbnail until then. */
function loadMovie(player: VideoPlayer, uri: string): Promise<void> {
    return new Promise((resolve, reject) => {
        player.addListener("statusChange", ({ status, error }) => {
            if (status === "readyToPlay") resolve();
            if (status === "error") reject(new Error(`Cannot load the movie at ${uri}: ${error?.message}`));
        });
        player.replaceAsync({ uri }).catch(reject);
    });
}

async function encodeFirstFrame(player: VideoPlayer, maxSizePx: number): Promise<string | null> {
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: maxSizePx, maxHeight: maxSizePx });
    if (!frame) return null;

    try {
        return await encodeImage(frame, maxSizePx, "jpg");
    } finally {
        frame.release();
    }
}

export async function createMovieThumbnail(uri: string, maxSizePx: number): Promise<string | null> {
    const player = createVideoPlayer(null);
    try {
        await waitWithTimeout(loadMovie(player, uri), LOAD_TIMEOUT_MS);
        // Frame extraction can fail for a playable movie, in particular below Android 10.
        return await encodeFirstFrame(player, maxSizePx).catch((error: unknown) => {
            logFailure("encodeFirstFrame", error);
            return null;
        });
    } finally {
        player.release();
    }
}
