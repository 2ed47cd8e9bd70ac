import { Directory, File, Paths } from "expo-file-system";
import type { MediaPicker, PickedMedia } from "../types";
import { deleteIfExists, PICKER_DIRECTORY_NAME } from "./fileStore";
import { readLoadedMovie } from "./loadedMovie";

async function convertFile({ uri }: File): Promise<PickedMedia> {
    const isMovie = uri.endsWith(".mp4");
    return {
        type: isMovie ? "movie" : "photo",
        temporaryUri: uri,
        fileName: null,
        mimeType: null,
        durationMs: isMovie ? await readLoadedMovie(uri, (player) => player.duration * 1000) : null,
    };
}

/**
 * When Android kills the process behind the camera, expo-image-picker loses its request code and drops the result.
 * The camera has still written its file to the picker's directory, where `getPendingMedia` finds it.
 */
export function addCaptureRecovery(picker: MediaPicker): MediaPicker {
    const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    const markerFile = new File(pickerDirectory, "capture-in-progress");

    async function takeInterruptedCapture(): Promise<PickedMedia[]> {
        if (!markerFile.exists) return [];
        // Deleted first, so that a file whose import crashes the app is not imported again.
        markerFile.delete();
        // A cancelled capture leaves an empty file.
        const files = pickerDirectory.list().filter((entry) => entry instanceof File);
        return Promise.all(files.filter((file) => file.size > 0).map(convertFile));
    }

    return {
        ...picker,

        async captureWithCamera(type) {
            deleteIfExists(pickerDirectory);
            pickerDirectory.create();
            markerFile.write("");
            try {
                return await picker.captureWithCamera(type);
            } finally {
                deleteIfExists(markerFile);
            }
        },

        async getPendingMedia() {
            const capturedMedia = await takeInterruptedCapture();
            const pendingMedia = await picker.getPendingMedia();
            return capturedMedia.length > 0 ? capturedMedia : pendingMedia;
        },
    };
}
