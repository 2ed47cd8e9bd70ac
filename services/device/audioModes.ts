import type { AudioMode } from "expo-audio";

/** Every field is set, because `setAudioModeAsync` resets omitted fields to their native defaults. */
export const PLAYBACK_MODE: AudioMode = {
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "mixWithOthers",
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
};

export const RECORDING_MODE: AudioMode = { ...PLAYBACK_MODE, allowsRecording: true, interruptionMode: "doNotMix" };
