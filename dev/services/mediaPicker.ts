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
        pickFromAlbum: async (selectionLimit) => (await picker.pickFromAlbum(selectionLimit)).map(convertDuration),
        captureWithCamera: async (type) => (await picker.captureWithCamera(type)).map(convertDuration),
    };
}
