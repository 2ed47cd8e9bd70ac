import { reloadAppAsync } from "expo";
import { requestRecordingPermissionsAsync } from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { MAX_MOVIE_SECONDS } from "@/constants/limits";
import { UserError, type UserErrorCode } from "@/models/userError";
import type { MediaPicker, MediaType, PickedMedia } from "../types";

interface ErrorCodes {
    denial: UserErrorCode;
    failure: UserErrorCode;
}

const ALBUM_ERROR_CODES: ErrorCodes = { denial: "albumDenied", failure: "unreadableMedia" };
const CAMERA_ERROR_CODES: ErrorCodes = { denial: "cameraDenied", failure: "cameraUnavailable" };

function convertAsset({ type, uri, fileName, mimeType, duration }: ImagePicker.ImagePickerAsset): PickedMedia {
    const hasDuration = typeof duration === "number" && Number.isFinite(duration) && duration > 0;
    return {
        type: type === "video" ? "movie" : "photo",
        temporaryUri: uri,
        fileName: fileName ?? null,
        mimeType: mimeType ?? null,
        durationMs: hasDuration ? duration : null,
    };
}

function convertResult(result: ImagePicker.ImagePickerResult): PickedMedia[] {
    return result.canceled ? [] : result.assets.map(convertAsset);
}

function convertError(error: unknown, errorCodes: ErrorCodes): UserError {
    if (error instanceof UserError) return error;
    // Below Android 10, launchCameraAsync itself requests the storage permission that the camera needs.
    const isDenied = error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";
    return new UserError(isDenied ? errorCodes.denial : errorCodes.failure, { cause: error });
}

/** The system album picker needs no permission on either platform. */
function launchAlbum(selectionLimit: number): Promise<ImagePicker.ImagePickerResult> {
    return ImagePicker.launchImageLibraryAsync({
        mediaTypes: ["images", "videos"],
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        // Without a preset iOS returns the original, which is usually HEVC in a .mov container.
        videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
}

async function launchCamera(type: MediaType): Promise<ImagePicker.ImagePickerResult> {
    const cameraPermission = await ImagePicker.requestCameraPermissionsAsync();
    if (!cameraPermission.granted) throw new UserError("cameraDenied");

    // Android's camera is a separate app with its own microphone permission.
    if (type === "movie" && Platform.OS === "ios") {
        const microphonePermission = await requestRecordingPermissionsAsync();
        if (!microphonePermission.granted) throw new UserError("microphoneDenied");
    }

    return ImagePicker.launchCameraAsync({
        mediaTypes: [type === "movie" ? "videos" : "images"],
        videoMaxDuration: MAX_MOVIE_SECONDS,
    });
}

export function createMediaPicker(): MediaPicker {
    let isPickerOpen = false;
    /** A launch whose activity Android destroyed never settles, and the native module cancels every later launch. */
    let needsReload = false;

    /** A launch while a picker is open counts as cancelled. iOS would never settle the first launch otherwise. */
    async function pickMedia(
        launchPicker: () => Promise<ImagePicker.ImagePickerResult>,
        errorCodes: ErrorCodes,
    ): Promise<PickedMedia[]> {
        // The caller has stored its draft, which reopens after the reload.
        if (needsReload) await reloadAppAsync();
        if (isPickerOpen) return [];

        isPickerOpen = true;
        try {
            return convertResult(await launchPicker());
        } catch (error) {
            throw convertError(error, errorCodes);
        } finally {
            isPickerOpen = false;
        }
    }

    return {
        pickFromAlbum: (selectionLimit) => pickMedia(() => launchAlbum(selectionLimit), ALBUM_ERROR_CODES),

        captureWithCamera: (type) => pickMedia(() => launchCamera(type), CAMERA_ERROR_CODES),

        async getPendingMedia() {
            needsReload = isPickerOpen;
            const result = await ImagePicker.getPendingResultAsync();
            return result !== null && "assets" in result ? convertResult(result) : [];
        },
    };
}
