import { createVideoPlayer, type VideoPlayer } from "expo-video";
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

/** Calls `readPlayer` with a temporary player that has loaded `uri`. Rejects when `uri` is unplayable. */
export async function readLoadedMovie<Result>(
    uri: string,
    readPlayer: (player: VideoPlayer) => Result | Promise<Result>,
): Promise<Result> {
    const player = createVideoPlayer(null);
    try {
        await waitWithTimeout(loadMovie(player, uri), LOAD_TIMEOUT_MS);
        return await readPlayer(player);
    } finally {
        player.release();
    }
}
