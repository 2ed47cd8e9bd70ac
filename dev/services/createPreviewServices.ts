import { createPortableServices } from "@/services/device/createPortableServices";
import { linking } from "@/services/device/linking";
import { resizeImage } from "@/services/device/resizeImage";
import type { Services } from "@/services/types";
import { fileStore } from "./fileStore";
import { createMediaPicker } from "./mediaPicker";
import { createMovieThumbnail } from "./movieThumbnail";
import { Pager } from "./Pager";
import { createVoiceRecorder } from "./voiceRecorder";

/** Combines the device services that run in a browser with stand-ins for the others. */
export function createPreviewServices(): Services {
    return {
        ...createPortableServices(),
        fileStore,
        voiceRecorder: createVoiceRecorder(),
        mediaPicker: createMediaPicker(),
        imageProcessor: { resizeImage, createMovieThumbnail },
        linking: {
            ...linking,
            openSystemSettings: async () => window.alert("Change the permission in the browser's site settings."),
        },
        keepAwake: { acquireWakeLock: () => () => {} },
        Pager,
    };
}
