import { Mutex } from "async-mutex";
import {
    AudioModule,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    type AudioRecorder,
    type RecordingStatus,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { MAX_VOICE_SECONDS } from "@/constants/limits";
import { UserError } from "@/models/userError";
import { logFailure } from "../logger";
import type { VoiceRecorder } from "../types";
import { PLAYBACK_MODE, RECORDING_MODE } from "./audioModes";
import { waitWithTimeout } from "./waitWithTimeout";

/** The only preset that is AAC in an m4a container on both platforms. */
const RECORDING_OPTIONS = RecordingPresets.HIGH_QUALITY;
const FINAL_STATUS_TIMEOUT_MS = 5000;

interface Recording {
    recorder: AudioRecorder;
    /** Resolves when `stop()`, the duration limit or an error ends the recording. */
    finalStatus: Promise<RecordingStatus>;
}

/** Each recording has its own recorder, so a late event is never attributed to the next recording. */
function createRecording(): Recording {
    // Unlike prepareToRecordAsync, the constructor reads the platform's options from the top level only.
    const platformOptions = Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a module namespace.
    const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
    const finalStatus = new Promise<RecordingStatus>((resolve) => {
        recorder.addListener("recordingStatusUpdate", (status) => {
            if (status.isFinished) resolve(status);
        });
    });
    return { recorder, finalStatus };
}

/** `stop()` resolves even when it fails. Android reports the failure in the event, and iOS leaves an empty file. */
async function finishRecording({ recorder, finalStatus }: Recording): Promise<string> {
    await recorder.stop();
    const { hasError, error, url } = await waitWithTimeout(finalStatus, FINAL_STATUS_TIMEOUT_MS);
    if (hasError || !url) throw new Error(`recordingStatusUpdate reported url ${url} and error ${error}`);
    if (!new File(url).size) throw new Error(`The recording at ${url} is empty`);
    return url;
}

export function createVoiceRecorder(): VoiceRecorder {
    // A stop that is requested during the permission prompt or the preparation waits for the start.
    const mutex = new Mutex();
    let recording: Recording | null = null;

    async function releaseRecorder(): Promise<void> {
        recording?.recorder.release();
        recording = null;
        await setAudioModeAsync(PLAYBACK_MODE).catch((error: unknown) => logFailure("setAudioModeAsync", error));
    }

    async function startRecording(): Promise<void> {
        if (recording !== null) await releaseRecorder();

        const permission = await requestRecordingPermissionsAsync();
        if (!permission.granted) throw new UserError("microphoneDenied");

        try {
            await setAudioModeAsync(RECORDING_MODE);
            recording = createRecording();
            await recording.recorder.prepareToRecordAsync(RECORDING_OPTIONS);
            recording.recorder.record({ forDuration: MAX_VOICE_SECONDS });
        } catch (cause) {
            await releaseRecorder();
            throw new UserError("recordingFailed", { cause });
        }
    }

    async function stopRecording(): Promise<string> {
        if (recording === null) throw new UserError("recordingFailed");

        try {
            return await finishRecording(recording);
        } catch (cause) {
            throw new UserError("recordingFailed", { cause });
        } finally {
            await releaseRecorder();
        }
    }

    return {
        startRecording: () => mutex.runExclusive(startRecording),
        stopRecording: () => mutex.runExclusive(stopRecording),
    };
}
