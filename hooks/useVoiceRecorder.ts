import { Mutex } from "async-mutex";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { MAX_VOICE_SECONDS } from "@/constants/limits";
import { useAppStateListener } from "./useAppStateListener";
import { useStores } from "./useStores";

export interface Recording {
    /** The path of a draft file, which the receiver must save or discard. */
    voicePath: string;
    durationSeconds: number;
}

export interface Recorder {
    status: "idle" | "starting" | "recording" | "stopping";
    startRecording: () => Promise<void>;
    /** Resolves after `onRecorded`, or at once when idle. Resolves to false when the recording failed. */
    stopRecording: () => Promise<boolean>;
}

/** A recording also stops, and is passed to `onRecorded`, at the duration limit, in the background and on unmount. */
export function useVoiceRecorder(onRecorded: (recording: Recording) => void | Promise<void>): Recorder {
    const { services, actions, reportError } = useStores();
    const [status, setStatus] = useState<Recorder["status"]>("idle");
    // Makes a stop wait for a start or another stop that is in progress.
    const [mutex] = useState(() => new Mutex());
    const startTimeMs = useRef<number | null>(null);

    async function beginRecording(): Promise<void> {
        if (startTimeMs.current !== null) return;

        actions.stopPlayback();
        setStatus("starting");
        try {
            await services.voiceRecorder.startRecording();
            startTimeMs.current = performance.now();
            setStatus("recording");
        } catch (error) {
            reportError(error);
            setStatus("idle");
        }
    }

    async function finishRecording(): Promise<boolean> {
        if (startTimeMs.current === null) return true;

        const durationSeconds = Math.min((performance.now() - startTimeMs.current) / 1000, MAX_VOICE_SECONDS);
        startTimeMs.current = null;
        setStatus("stopping");
        try {
            const voicePath = await actions.importVoice(await services.voiceRecorder.stopRecording());
            await onRecorded({ voicePath, durationSeconds });
            return true;
        } catch (error) {
            reportError(error);
            return false;
        } finally {
            setStatus("idle");
        }
    }

    function stopRecording(): Promise<boolean> {
        return mutex.runExclusive(finishRecording);
    }

    async function startRecording(): Promise<void> {
        await mutex.runExclusive(beginRecording);
        if (AppState.currentState === "background") await stopRecording();
    }

    // Android also reports "background" while its permission prompt is open, which must not stop a starting recording.
    useAppStateListener("background", () => {
        if (startTimeMs.current !== null) void stopRecording();
    });

    const stopFromEffect = useEffectEvent(() => void stopRecording());

    useEffect(() => {
        if (status !== "recording") return;
        const limitTimer = setTimeout(() => stopFromEffect(), MAX_VOICE_SECONDS * 1000);
        return () => clearTimeout(limitTimer);
    }, [status]);

    useEffect(() => () => stopFromEffect(), []);

    return { status, startRecording, stopRecording };
}
