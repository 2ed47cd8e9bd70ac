import dayjs, { type Dayjs } from "dayjs";
import type { Settings } from "./settings";

export const PASSCODE_LENGTH = 4;
const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 60_000;

export type Lockout = Pick<Settings, "failedAttempts" | "lockoutUntil">;

export const NO_LOCKOUT: Lockout = { failedAttempts: 0, lockoutUntil: null };

export function recordFailedAttempt(lockout: Lockout, now: Dayjs): Lockout {
    const failedAttempts = lockout.failedAttempts + 1;
    if (failedAttempts < MAX_FAILED_ATTEMPTS) return { failedAttempts, lockoutUntil: null };
    return { failedAttempts, lockoutUntil: now.add(LOCKOUT_DURATION_MS, "millisecond").toISOString() };
}

/**
 * Clears an expired lockout, and shortens one that ends more than `maxRemainingMs` after `now`, which happens when
 * the clock is set back. Returns `lockout` itself when it needs no change.
 */
export function limitLockout(lockout: Lockout, now: Dayjs, maxRemainingMs: number): Lockout {
    if (lockout.lockoutUntil === null) return lockout;

    const endTime = dayjs(lockout.lockoutUntil);
    if (!endTime.isAfter(now) || maxRemainingMs <= 0) return NO_LOCKOUT;

    const latestEndTime = now.add(maxRemainingMs, "millisecond");
    if (!endTime.isAfter(latestEndTime)) return lockout;
    return { failedAttempts: lockout.failedAttempts, lockoutUntil: latestEndTime.toISOString() };
}

/** Returns the remaining time, rounded up, and 0 when there is no lockout. */
export function getLockoutSeconds({ lockoutUntil }: Lockout, now: Dayjs): number {
    if (lockoutUntil === null) return 0;
    return Math.max(0, Math.ceil(dayjs(lockoutUntil).diff(now, "second", true)));
}
