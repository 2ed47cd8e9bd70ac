import type { Services } from "../types";
import { addCaptureRecovery } from "./captureRecovery";
import { createPortableServices } from "./createPortableServices";
import { fileStore } from "./fileStore";
import { keepAwake } from "./keepAwake";
import { linking } from "./linking";
import { createMediaPicker } from "./mediaPicker";
import { createMovieThumbnail } from "./movieThumbnail";
import { Pager } from "./Pager";
import { resizeImage } from "./resizeImage";
import { createVoiceRecorder } from "./voiceRecorder";

export function createDeviceServices(): Services {
    return {
        ...createPortableServices(),
        fileStore,
        voiceRecorder: createVoiceRecorder(),
        mediaPicker: addCaptureRecovery(createMediaPicker()),
        imageProcessor: { resizeImage, createMovieThumbnail },
        linking,
        keepAwake,
        Pager,
    };
}
