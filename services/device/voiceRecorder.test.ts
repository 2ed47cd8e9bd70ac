import { EventEmitter } from "node:events";
import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { PLAYBACK_MODE } from "./audioModes";
import { createVoiceRecorder } from "./voiceRecorder";

jest.mock("expo-audio", () => ({
    AudioModule: { AudioRecorder: jest.fn() },
    RecordingPresets: {
        HIGH_QUALITY: { extension: ".m4a", ios: { outputFormat: "aac " }, android: { outputFormat: "mpeg4" } },
    },
    requestRecordingPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

const RECORDING_URI = "file:///cache/recording.m4a";
const RECORDING_FAILED = { code: "recordingFailed" };

class NativeRecorder extends EventEmitter {
    isRecording = false;
    finalStatus = { isFinished: true, hasError: false, error: null, url: RECORDING_URI };
    release = jest.fn();
    record = jest.fn(() => (this.isRecording = true));
    prepareToRecordAsync = jest.fn(async () => (this.modeAtPreparation = setAudioModeAsync.mock.lastCall[0]));

    /** Resolves whatever the outcome. Like iOS, it emits nothing when the recording has already ended. */
    async stop() {
        if (this.isRecording) this.endRecording();
    }

    endRecording() {
        this.isRecording = false;
        this.emit("recordingStatusUpdate", this.finalStatus);
    }
}

let nativeRecorder;
let voiceRecorder;

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    nativeRecorder = new NativeRecorder();
    jest.mocked(AudioModule).AudioRecorder.mockImplementation(() => nativeRecorder);
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    setAudioModeAsync.mockResolvedValue();
    File.mockImplementation(() => ({ size: 4096 }));
    voiceRecorder = createVoiceRecorder();
});

describe("createVoiceRecorder", () => {
    it("requests no permission", () => {
        expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    });
});

describe("startRecording", () => {
    it("rejects with microphoneDenied without permission", async () => {
        requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

        await expect(voiceRecorder.startRecording()).rejects.toMatchObject({ code: "microphoneDenied" });
    });

    it("sets the recording mode before it prepares the recorder", async () => {
        await voiceRecorder.startRecording();

        expect(nativeRecorder.modeAtPreparation).toMatchObject({ allowsRecording: true, playsInSilentMode: true });
    });

    it("passes the platform's format to the constructor as a top-level option", async () => {
        await voiceRecorder.startRecording();

        expect(jest.mocked(AudioModule).AudioRecorder).toHaveBeenCalledWith(
            expect.objectContaining({ outputFormat: Platform.select({ ios: "aac ", android: "mpeg4" }) }),
        );
    });

    it("prepares a new file with the m4a preset", async () => {
        await voiceRecorder.startRecording();

        expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(RecordingPresets.HIGH_QUALITY);
    });

    it("limits the recording to 30 seconds", async () => {
        await voiceRecorder.startRecording();

        expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 30 });
    });

    it("releases a recorder that is still running", async () => {
        await voiceRecorder.startRecording();
        const firstRecorder = nativeRecorder;
        nativeRecorder = new NativeRecorder();

        await voiceRecorder.startRecording();

        expect(firstRecorder.release).toHaveBeenCalledTimes(1);
    });

    describe("when the native record() throws", () => {
        let error;

        beforeEach(async () => {
            nativeRecorder.record.mockImplementation(() => {
                throw new Error("The microphone is in use");
            });
            error = await voiceRecorder.startRecording().catch((reason) => reason);
        });

        it("rejects with recordingFailed", () => {
            expect(error).toMatchObject(RECORDING_FAILED);
        });

        it("releases the prepared recorder, which iOS would start on returning to the foreground", () => {
            expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
        });

        it("restores the playback mode", () => {
            expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
        });
    });
});

describe("stopRecording", () => {
    it("waits for a start that is still pending", async () => {
        const [, uri] = await Promise.all([voiceRecorder.startRecording(), voiceRecorder.stopRecording()]);

        expect(uri).toBe(RECORDING_URI);
    });

    describe("during a recording", () => {
        beforeEach(() => voiceRecorder.startRecording());

        it("resolves to the file after the duration limit ended the recording", async () => {
            nativeRecorder.endRecording();

            await expect(voiceRecorder.stopRecording()).resolves.toBe(RECORDING_URI);
        });

        it("releases the recorder", async () => {
            await voiceRecorder.stopRecording();

            expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
        });

        it("restores the playback mode", async () => {
            await voiceRecorder.stopRecording();

            expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
        });

        it("keeps the recording when the playback mode cannot be restored", async () => {
            setAudioModeAsync.mockRejectedValue(new Error("The session is busy"));

            await expect(voiceRecorder.stopRecording()).resolves.toBe(RECORDING_URI);
        });

        it("yields each recording once", async () => {
            await voiceRecorder.stopRecording();

            await expect(voiceRecorder.stopRecording()).rejects.toMatchObject(RECORDING_FAILED);
        });

        it("rejects when only the event reports the failure", async () => {
            nativeRecorder.finalStatus = { isFinished: true, hasError: true, error: "stop failed", url: null };

            await expect(voiceRecorder.stopRecording()).rejects.toMatchObject(RECORDING_FAILED);
        });

        it("rejects when the file is empty", async () => {
            File.mockImplementation(() => ({ size: 0 }));

            await expect(voiceRecorder.stopRecording()).rejects.toMatchObject(RECORDING_FAILED);
        });

        it("rejects when the final event never arrives", async () => {
            nativeRecorder.removeAllListeners();

            const result = voiceRecorder.stopRecording().catch((reason) => reason);
            await jest.runAllTimersAsync();

            await expect(result).resolves.toMatchObject(RECORDING_FAILED);
        });
    });
});
