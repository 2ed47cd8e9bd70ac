import { openSettings, openURL } from "expo-linking";
import type { Linking } from "../types";

export const linking: Linking = {
    async openUrl(url) {
        await openURL(url);
    },

    openSystemSettings: () => openSettings(),
};
