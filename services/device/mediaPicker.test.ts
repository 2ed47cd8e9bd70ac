import { reloadAppAsync } from "expo";
import { requestRecordingPermissionsAsync } from "expo-audio";
import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    requestMediaLibraryPermissionsAsync,
    VideoExportPreset,
} from "expo-image-picker";
import { Platform } from "react-native";
import { createMediaPicker } from "./mediaPicker";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-audio", () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock("expo-image-picker");

const CANCELED_RESULT = { canceled: true, assets: null };
const PHOTO_ASSET = { type: "image", uri: "file:///cache/a.heic", fileName: "IMG_1.HEIC", mimeType: "image/heic" };
const MOVIE_ASSET = { type: "video", uri: "file:///cache/b.mov", duration: 3000 };

const buildResult = (...assets) => ({ canceled: false, assets });

let picker;

beforeEach(() => {
    jest.resetAllMocks();
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue(CANCELED_RESULT);
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
    picker = createMediaPicker();
});

describe("pickFromAlbum", () => {
    it("converts the assets in order", async () => {
        launchImageLibraryAsync.mockResolvedValue(buildResult(MOVIE_ASSET, PHOTO_ASSET));

        await expect(picker.pickFromAlbum(2)).resolves.toEqual([
            { type: "movie", temporaryUri: MOVIE_ASSET.uri, fileName: null, mimeType: null, durationMs: 3000 },
            {
                type: "photo",
                temporaryUri: PHOTO_ASSET.uri,
                fileName: "IMG_1.HEIC",
                mimeType: "image/heic",
                durationMs: null,
            },
        ]);
    });

    it.each([null, 0, NaN, Infinity])("converts the duration %s to null", async (duration) => {
        launchImageLibraryAsync.mockResolvedValue(buildResult({ ...MOVIE_ASSET, duration }));

        await expect(picker.pickFromAlbum(1)).resolves.toMatchObject([{ durationMs: null }]);
    });

    it("resolves to [] when cancelled", async () => {
        await expect(picker.pickFromAlbum(1)).resolves.toEqual([]);
    });

    it("requests no permission", async () => {
        await picker.pickFromAlbum(1);

        expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    });

    it.each([
        [1, { allowsMultipleSelection: false }],
        [20, { allowsMultipleSelection: true, selectionLimit: 20, orderedSelection: true }],
    ])("with selectionLimit %d passes %j", async (selectionLimit, expectedOptions) => {
        await picker.pickFromAlbum(selectionLimit);

        expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
    });

    it.each([
        ["converts movies to H.264", { videoExportPreset: VideoExportPreset.H264_1280x720 }],
        ["accepts media that is only in iCloud", { shouldDownloadFromNetwork: true }],
    ])("%s", async (_title, expectedOptions) => {
        await picker.pickFromAlbum(1);

        expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
    });

    it("rejects with unreadableMedia when the picker cannot read a file", async () => {
        launchImageLibraryAsync.mockRejectedValue(new Error("Failed to extract metadata from video file"));

        await expect(picker.pickFromAlbum(1)).rejects.toMatchObject({ code: "unreadableMedia" });
    });

    it("rejects with albumDenied when the system refuses access", async () => {
        const error = Object.assign(new Error("Native failure"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
        launchImageLibraryAsync.mockRejectedValue(error);

        await expect(picker.pickFromAlbum(1)).rejects.toMatchObject({ code: "albumDenied" });
    });

    it("treats a second launch as cancelled while the first is open", async () => {
        launchImageLibraryAsync.mockResolvedValue(buildResult(PHOTO_ASSET));

        const results = await Promise.all([picker.pickFromAlbum(1), picker.pickFromAlbum(1)]);

        expect(results).toMatchObject([[{ type: "photo" }], []]);
    });

    it("launches again after a failure", async () => {
        launchImageLibraryAsync.mockRejectedValueOnce(new Error("Failed to pick media"));
        await Promise.allSettled([picker.pickFromAlbum(1)]);

        await picker.pickFromAlbum(1);

        expect(launchImageLibraryAsync).toHaveBeenCalledTimes(2);
    });
});

describe("captureWithCamera", () => {
    it.each([
        ["photo", ["images"]],
        ["movie", ["videos"]],
    ])("for a %s passes the single media type %j", async (type, mediaTypes) => {
        await picker.captureWithCamera(type);

        expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes, videoMaxDuration: 60 });
    });

    it("rejects with cameraDenied without camera permission", async () => {
        requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

        await expect(picker.captureWithCamera("photo")).rejects.toMatchObject({ code: "cameraDenied" });
    });

    it.each([
        ["ERR_USER_REJECTED_PERMISSIONS", "cameraDenied"],
        ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "cameraUnavailable"],
    ])("converts the native error %s to %s", async (code, expectedCode) => {
        launchCameraAsync.mockRejectedValue(Object.assign(new Error("Native failure"), { code }));

        await expect(picker.captureWithCamera("photo")).rejects.toMatchObject({ code: expectedCode });
    });

    it("does not request the microphone for a photo", async () => {
        await picker.captureWithCamera("photo");

        expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    });

    it("requires the microphone for a movie on iOS only", async () => {
        requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

        const result = await picker.captureWithCamera("movie").catch((error) => error.code);

        expect(result).toEqual(Platform.select({ ios: "microphoneDenied", android: [] }));
    });

    it("does not open while the album is open", async () => {
        await Promise.all([picker.pickFromAlbum(1), picker.captureWithCamera("photo")]);

        expect(launchCameraAsync).not.toHaveBeenCalled();
    });
});

describe("getPendingMedia", () => {
    it("resolves to the pick that outlived the activity", async () => {
        getPendingResultAsync.mockResolvedValue(buildResult(PHOTO_ASSET));

        await expect(picker.getPendingMedia()).resolves.toMatchObject([{ temporaryUri: PHOTO_ASSET.uri }]);
    });

    it.each([null, CANCELED_RESULT, { code: "ERR_FAILED", message: "Failed" }])(
        "resolves to [] for %j",
        async (result) => {
            getPendingResultAsync.mockResolvedValue(result);

            await expect(picker.getPendingMedia()).resolves.toEqual([]);
        },
    );
});

describe("a pick after getPendingMedia", () => {
    beforeEach(() => getPendingResultAsync.mockResolvedValue(null));

    it("reloads the app when an earlier launch never settled", async () => {
        launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
        void picker.pickFromAlbum(1);
        await picker.getPendingMedia();

        await picker.pickFromAlbum(1);

        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });

    it("does not reload the app in a new process", async () => {
        await picker.getPendingMedia();

        await picker.pickFromAlbum(1);

        expect(reloadAppAsync).not.toHaveBeenCalled();
    });
});
