import { createHash, randomBytes, randomUUID } from "node:crypto";
import { View } from "react-native";
import { createFakeFileStore } from "./fakeFileStore";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";

export const HELP_URL = "https://help.example/ippo/";

/** Adds a file as the picker, the recorder or the image processor would, and returns its URI. */
export function createTemporaryFile(fileStore, extension, content) {
    const temporaryUri = `file:///cache/${randomUUID()}.${extension}`;
    fileStore.temporaryFiles.set(temporaryUri, content);
    return temporaryUri;
}

function FakePager(props) {
    return <View testID="pager" {...props} />;
}

function FakeMoviePlayer(props) {
    return <View testID="movie-player" {...props} />;
}

/** Every device call is a `jest.fn`, so a test can assert on it or replace its result. */
export function createFakeServices({ fileStore = createFakeFileStore(), ...overrides } = {}) {
    return {
        getDeviceLanguage: () => "en",
        helpUrl: HELP_URL,
        fileStore,
        keyValueStore: createFakeKeyValueStore(),
        voicePlayer: { playVoice: jest.fn(), stopVoice: jest.fn() },
        voiceRecorder: {
            startRecording: jest.fn(async () => {}),
            stopRecording: jest.fn(async () => createTemporaryFile(fileStore, "m4a", "recording")),
        },
        mediaPicker: {
            pickFromAlbum: jest.fn(async () => []),
            captureWithCamera: jest.fn(async () => []),
            getPendingMedia: jest.fn(async () => []),
        },
        imageProcessor: {
            resizeImage: jest.fn(async (uri, maxSizePx, format) =>
                createTemporaryFile(fileStore, format, `${fileStore.temporaryFiles.get(uri)} at ${maxSizePx}`),
            ),
            createMovieThumbnail: jest.fn(async () => createTemporaryFile(fileStore, "jpg", "movie frame")),
        },
        crypto: {
            createUuid: () => randomUUID(),
            createSalt: async () => randomBytes(4).toString("hex"),
            hashSha256: async (text) => createHash("sha256").update(text).digest("hex"),
        },
        network: { isOnline: jest.fn(async () => true) },
        linking: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
        haptics: { playLightImpact: jest.fn() },
        keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
        Pager: FakePager,
        MoviePlayer: FakeMoviePlayer,
        ...overrides,
    };
}
