import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from "expo-audio";
import { logFailure } from "../logger";
import type { VoicePlayer } from "../types";
import { PLAYBACK_MODE } from "./audioModes";

type VoiceListeners = Parameters<VoicePlayer["playVoice"]>[1];

/** One native player serves every voice. It is created on first use and lives as long as the app. */
export function createVoicePlayer(): VoicePlayer {
    let player: AudioPlayer | null = null;
    let currentListeners: VoiceListeners | null = null;

    setAudioModeAsync(PLAYBACK_MODE).catch((error: unknown) => logFailure("setAudioModeAsync", error));

    function endVoice(listenerName: keyof VoiceListeners): void {
        const listeners = currentListeners;
        currentListeners = null;
        listeners?.[listenerName]();
    }

    function handleStatusUpdate(status: AudioStatus): void {
        if (status.error) endVoice("onError");
        // At position 0 the event was queued before replace(), and belongs to the previous voice.
        if (status.didJustFinish && player?.currentTime !== 0) endVoice("onFinish");
    }

    function createNativePlayer(): AudioPlayer {
        // By default iOS deactivates the audio session 100 ms after a pause, which cuts off whatever starts next.
        const nativePlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
        nativePlayer.addListener("playbackStatusUpdate", handleStatusUpdate);
        return nativePlayer;
    }

    return {
        playVoice(uri, listeners) {
            currentListeners = listeners;
            try {
                player ??= createNativePlayer();
                // When iOS replaces a playing source, it starts the new one once loaded, even after a later pause().
                player.pause();
                player.replace({ uri });
                player.play();
            } catch (error) {
                logFailure("playVoice", error);
                queueMicrotask(() => {
                    if (currentListeners === listeners) endVoice("onError");
                });
            }
        },

        stopVoice() {
            currentListeners = null;
            player?.pause();
        },
    };
}
