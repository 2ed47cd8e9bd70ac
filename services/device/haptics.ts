import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { logFailure } from "../logger";
import type { Haptics } from "../types";

export const haptics: Haptics = {
    playLightImpact() {
        impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => logFailure("impactAsync", error));
    },
};
