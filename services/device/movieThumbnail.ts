import type { VideoPlayer } from "expo-video";
import { logFailure } from "../logger";
import { readLoadedMovie } from "./loadedMovie";
import { encodeImage } from "./resizeImage";

async function encodeFirstFrame(player: VideoPlayer, maxSizePx: number): Promise<string | null> {
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: maxSizePx, maxHeight: maxSizePx });
    if (!frame) return null;

    try {
        return await encodeImage(frame, maxSizePx, "jpg");
    } finally {
        frame.release();
    }
}

export function createMovieThumbnail(uri: string, maxSizePx: number): Promise<string | null> {
    return readLoadedMovie(uri, (player) =>
        // Frame extraction can fail for a playable movie, in particular below Android 10.
        encodeFirstFrame(player, maxSizePx).catch((error: unknown) => {
            logFailure("encodeFirstFrame", error);
            return null;
        }),
    );
}
