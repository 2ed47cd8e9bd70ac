import { Mutex } from "async-mutex";
import { MAX_VOICE_SECONDS } from "@/constants/limits";
import { UserError } from "@/models/userError";
import type { VoiceRecorder } from "@/services/types";

interface Recording {
    recorder: MediaRecorder;
    audio: Promise<Blob>;
}

async function recordMicrophone(): Promise<Recording> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause: DOMException) => {
        throw new UserError(cause.name === "NotAllowedError" ? "microphoneDenied" : "recordingFailed", { cause });
    });
    const recorder = new MediaRecorder(stream);
    const limitTimer = setTimeout(() => recorder.stop(), MAX_VOICE_SECONDS * 1000);
    const audio = new Promise<Blob>((resolve) => {
        recorder.ondataavailable = (event) => {
            clearTimeout(limitTimer);
            stream.getTracks().forEach((track) => track.stop());
            resolve(event.data);
        };
    });
    recorder.start();
    return { recorder, audio };
}

/** In a browser expo-audio offers its recorder only as a hook, and a recording is a WebM blob instead of a file. */
export function createVoiceRecorder(): VoiceRecorder {
    const mutex = new Mutex();
    let recording: Recording | null = null;

    async function startRecording(): Promise<void> {
        recording?.recorder.stop();
        recording = await recordMicrophone();
    }

    async function stopRecording(): Promise<string> {
        recording?.recorder.stop();
        const audio = await recording?.audio;
        recording = null;
        if (!audio?.size) throw new UserError("recordingFailed");
        return URL.createObjectURL(audio);
    }

    return {
        startRecording: () => mutex.runExclusive(startRecording),
        stopRecording: () => mutex.runExclusive(stopRecording),
    };
}
