import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../types";
import { crypto } from "./crypto";
import { getDeviceLanguage } from "./deviceLanguage";
import { haptics } from "./haptics";
import { MoviePlayer } from "./MoviePlayer";
import { network } from "./network";
import { createVoicePlayer } from "./voicePlayer";

/** Creates the services whose libraries behave the same on every Expo platform. */
export function createPortableServices() {
    return {
        getDeviceLanguage,
        helpUrl: process.env.EXPO_PUBLIC_HELP_URL ?? "",
        keyValueStore: AsyncStorage,
        voicePlayer: createVoicePlayer(),
        crypto,
        network,
        haptics,
        MoviePlayer,
    } satisfies Partial<Services>;
}
