import { NO_LOCKOUT } from "@/models/passcode";
import type { Preferences, Settings } from "@/models/settings";
import { UserError } from "@/models/userError";
import { isSettingsLocked } from "./applyChange";
import { createPasscodeActions, hashPasscode } from "./passcodeActions";
import type { StoreContext } from "./storeContext";

export function createSettingsActions(context: StoreContext) {
    const { services, settingsStore, sessionStore, reportError } = context;
    const passcodeActions = createPasscodeActions(context);
    // Hashing is asynchronous. A relock that happens meanwhile cancels the unlock that would follow.
    let isUnlockPending = false;

    /** Returns false, after reporting the reason, while Settings is locked. */
    function changeSettings(settings: Partial<Settings>): boolean {
        if (isSettingsLocked(context)) {
            reportError(new UserError("settingsLocked"));
            return false;
        }
        settingsStore.setState(settings);
        return true;
    }

    return {
        ...passcodeActions,
        updatePreferences: (preferences: Partial<Preferences>) => changeSettings(preferences),

        /** Settings stays unlocked until the supporter leaves it. */
        async enableSettingsLock(passcode: string): Promise<boolean> {
            isUnlockPending = !isSettingsLocked(context);
            const passcodeSalt = await services.crypto.createSalt();
            const passcodeHash = await hashPasscode(services.crypto, passcodeSalt, passcode);
            if (isUnlockPending) sessionStore.setState({ isSettingsUnlocked: true });
            return changeSettings({ ...NO_LOCKOUT, settingsLock: true, passcodeSalt, passcodeHash });
        },
        disableSettingsLock: () =>
            changeSettings({ ...NO_LOCKOUT, settingsLock: false, passcodeSalt: null, passcodeHash: null }),

        async unlockSettings(passcode: string): Promise<boolean> {
            isUnlockPending = true;
            const isCorrect = await passcodeActions.verifyPasscode(passcode);
            if (isCorrect && isUnlockPending) sessionStore.setState({ isSettingsUnlocked: true });
            return isCorrect;
        },
        relockSettings(): void {
            isUnlockPending = false;
            sessionStore.setState({ isSettingsUnlocked: false });
        },
    };
}
