import type { ComponentType, ReactElement } from "react";
import type { Language } from "@/models/language";

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}

/** Every directory that the app writes to. The iOS backup exclusion covers each of them. */
export type StorageDirectory = "media" | "drafts" | "snapshots" | "recovery";

/** The app's private files. A `path` is `<StorageDirectory>/<fileName>`; a write creates its directory. */
export interface FileStore {
    /** Does no I/O. The result can differ between launches, so it is never stored. */
    getUri(path: string): string;
    /** Resolves to paths, and to `[]` when `directory` does not exist. */
    listFiles(directory: StorageDirectory): Promise<string[]>;
    /** Resolves to null when the file does not exist. */
    readText(path: string): Promise<string | null>;
    /** Replaces the file. It is not atomic, and it blocks the JS thread. */
    writeText(path: string, text: string): Promise<void>;
    /** Moves a temporary file of the picker, recorder or image processor to `path`, which must not exist. */
    importFile(temporaryUri: string, path: string): Promise<void>;
    /** `toPath` must not exist. */
    moveFile(fromPath: string, toPath: string): Promise<void>;
    /** Does nothing when the file does not exist. */
    deleteFile(path: string): Promise<void>;
    /** Does nothing when the file does not exist or is outside the app's cache. */
    deleteTemporaryFile(temporaryUri: string): Promise<void>;
    /** Empties the picker, recorder and image caches. */
    clearCaches(): Promise<void>;
}

export interface VoicePlayer {
    /** Replaces the current voice. At most one listener is called, asynchronously, and none after the voice is replaced or stopped. */
    playVoice(uri: string, listeners: { onFinish: () => void; onError: () => void }): void;
    stopVoice(): void;
}

export interface VoiceRecorder {
    /** Rejects with the UserError `microphoneDenied` or `recordingFailed`. */
    startRecording(): Promise<void>;
    /** Resolves to a temporary URI, also after the native duration limit ended the recording. Rejects with `recordingFailed`. */
    stopRecording(): Promise<string>;
}

export type MediaType = "photo" | "movie";

export interface PickedMedia {
    type: MediaType;
    temporaryUri: string;
    fileName: string | null;
    mimeType: string | null;
    /** Null for a photo, and for a movie whose duration is unreadable. */
    durationMs: number | null;
}

/** A cancelled pick resolves to `[]`. A denied permission or a failed pick rejects with a UserError. */
export interface MediaPicker {
    /** Resolves to photos and movies in the order of selection. */
    pickFromAlbum(selectionLimit: number): Promise<PickedMedia[]>;
    captureWithCamera(type: MediaType): Promise<PickedMedia[]>;
    /** Resolves once to the result of a pick during which Android ended the app, and otherwise to `[]`. */
    getPendingMedia(): Promise<PickedMedia[]>;
}

export type ImageFormat = "jpg" | "png";

export interface ImageProcessor {
    /** Encodes an upright copy without metadata, never enlarged. Resolves to a temporary URI; rejects when `uri` is undecodable. */
    resizeImage(uri: string, maxSizePx: number, format: ImageFormat): Promise<string>;
    /** Resolves to a temporary JPEG, or to null when a playable movie yields no frame. Rejects when `uri` is unplayable. */
    createMovieThumbnail(uri: string, maxSizePx: number): Promise<string | null>;
}

export interface Crypto {
    createUuid(): string;
    /** Resolves to 4 random bytes in hexadecimal. */
    createSalt(): Promise<string>;
    hashSha256(text: string): Promise<string>;
}

export interface Network {
    isOnline(): Promise<boolean>;
}

export interface Linking {
    openUrl(url: string): Promise<void>;
    openSystemSettings(): Promise<void>;
}

export interface Haptics {
    playLightImpact(): void;
}

export interface KeepAwake {
    /** Keeps the screen on until the returned function is called. */
    acquireWakeLock(): () => void;
}

export interface PagerProps {
    pageIndex: number;
    /** Called when a swipe selects another page, and not when `pageIndex` changes. */
    onPageIndexChange: (pageIndex: number) => void;
    isSwipeEnabled: boolean;
    /** One keyed element per page. */
    children: ReactElement[];
}

/** The player fills its parent without cropping, starts when mounted, plays once and takes no touches. */
export interface MoviePlayerProps {
    uri: string;
    isMuted: boolean;
    onFinish?: () => void;
    onError?: () => void;
}

/** Everything that cannot run in Jest or in a browser. The entry point passes it to `App`. */
export interface Services {
    getDeviceLanguage(): Language;
    helpUrl: string;
    keyValueStore: KeyValueStore;
    fileStore: FileStore;
    voicePlayer: VoicePlayer;
    voiceRecorder: VoiceRecorder;
    mediaPicker: MediaPicker;
    imageProcessor: ImageProcessor;
    crypto: Crypto;
    network: Network;
    linking: Linking;
    haptics: Haptics;
    keepAwake: KeepAwake;
    Pager: ComponentType<PagerProps>;
    MoviePlayer: ComponentType<MoviePlayerProps>;
}
