import { createMediaPicker as createDeviceMediaPicker } from "@/services/device/mediaPicker";
import type { MediaPicker, PickedMedia } from "@/services/types";

/** In a browser expo-image-picker reports seconds instead of milliseconds. */
function convertDuration(media: PickedMedia): PickedMedia {
    return { ...media, durationMs: media.durationMs === null ? null : media.durationMs * 1000 };
}

export function createMediaPicker(): MediaPicker {
    const picker = createDeviceMediaPicker();
    return {
        ...picker,
        async pickFromAlbum(selectionLimit) {
            // A browser's file chooser has no selection limit.
            const media = await picker.pickFromAlbum(selectionLimit);
            return media.slice(0, selectionLimit).map(convertDuration);
        },
        captureWithCamera: async (type) => (await picker.captureWithCamera(type)).map(convertDuration),
    };
}
