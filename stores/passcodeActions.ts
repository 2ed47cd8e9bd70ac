import dayjs from "dayjs";
import {
    getLockoutSeconds,
    limitLockout,
    LOCKOUT_DURATION_MS,
    NO_LOCKOUT,
    recordFailedAttempt,
} from "@/models/passcode";
import type { Crypto } from "@/services/types";
import type { StoreContext } from "./storeContext";

export function hashPasscode(crypto: Crypto, salt: string, passcode: string): Promise<string> {
    return crypto.hashSha256(salt + passcode);
}

export function createPasscodeActions({ services, settingsStore }: StoreContext) {
    // On the monotonic clock, which a clock change does not affect. A stored lockout began before this launch.
    let lockoutStartTimeMs = performance.now();

    /** Updates the stored lockout to the current time, and returns its remaining seconds. */
    function refreshLockout(): number {
        const now = dayjs();
        const settings = settingsStore.getState();
        const elapsedMs = performance.now() - lockoutStartTimeMs;
        const lockout = limitLockout(settings, now, LOCKOUT_DURATION_MS - elapsedMs);
        if (lockout !== settings) settingsStore.setState(lockout);
        return getLockoutSeconds(lockout, now);
    }

    /** Counts a wrong `passcode` towards the lockout. During a lockout it resolves to false for every passcode. */
    async function verifyPasscode(passcode: string): Promise<boolean> {
        const { passcodeSalt, passcodeHash } = settingsStore.getState();
        const enteredHash = await hashPasscode(services.crypto, passcodeSalt ?? "", passcode);
        if (refreshLockout() > 0) return false;

        if (enteredHash === passcodeHash) {
            settingsStore.setState(NO_LOCKOUT);
            return true;
        }
        lockoutStartTimeMs = performance.now();
        settingsStore.setState((settings) => recordFailedAttempt(settings, dayjs()));
        return false;
    }

    return { refreshLockout, verifyPasscode };
}
