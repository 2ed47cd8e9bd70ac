import { hasSameRecords, type Database } from "@/models/database";
import { assertWithinLimits } from "@/models/databaseLimits";
import { assertUnlocked } from "@/models/editLocks";
import { UserError } from "@/models/userError";
import type { StoreContext } from "./storeContext";

/** Returns the collections that change. `timestamp` is the current time in ISO format. */
export type DatabaseChange = (database: Database, timestamp: string) => Partial<Database>;

/** Returns false, after reporting the reason, when a rule refuses the change. */
export type ApplyChange = (change: DatabaseChange) => boolean;

export function isSettingsLocked({ settingsStore, sessionStore }: StoreContext): boolean {
    return settingsStore.getState().settingsLock && !sessionStore.getState().isSettingsUnlocked;
}

/** Changes made in Settings are guarded by the settings lock, and all others by the two edit locks. */
export function createApplyChange(context: StoreContext, guard: "editLocks" | "settingsLock"): ApplyChange {
    const { databaseStore, settingsStore, reportError } = context;

    return (change) => {
        const previous = databaseStore.getState();
        try {
            const next = { ...previous, ...change(previous, new Date().toISOString()) };
            if (guard === "editLocks") assertUnlocked(previous, next, settingsStore.getState());
            if (guard === "settingsLock" && isSettingsLocked(context)) throw new UserError("settingsLocked");
            assertWithinLimits(previous, next);
            if (!hasSameRecords(previous, next)) databaseStore.setState(next);
            return true;
        } catch (error) {
            reportError(error);
            return false;
        }
    };
}
