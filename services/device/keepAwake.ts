import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { logFailure } from "../logger";
import type { KeepAwake } from "../types";

let nextWakeLockId = 1;

export const keepAwake: KeepAwake = {
    acquireWakeLock() {
        // The screen stays on until every tag is deactivated, so overlapping locks need distinct tags.
        const tag = `wakeLock${nextWakeLockId++}`;
        activateKeepAwakeAsync(tag).catch((error: unknown) => logFailure("activateKeepAwakeAsync", error));
        return () => {
            deactivateKeepAwake(tag).catch((error: unknown) => logFailure("deactivateKeepAwake", error));
        };
    },
};
