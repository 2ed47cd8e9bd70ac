import dayjs from "dayjs";
import { getLockoutSeconds, limitLockout, NO_LOCKOUT, recordFailedAttempt } from "./passcode";

const now = dayjs("2027-01-01T00:00:00.000Z");

function buildLockout(lockoutUntil) {
    return { failedAttempts: 5, lockoutUntil };
}

describe("recordFailedAttempt", () => {
    it("starts no lockout on the fourth failure", () => {
        const lockout = recordFailedAttempt({ failedAttempts: 3, lockoutUntil: null }, now);
        expect(lockout).toEqual({ failedAttempts: 4, lockoutUntil: null });
    });

    it("starts a 60-second lockout on the fifth failure", () => {
        const lockout = recordFailedAttempt({ failedAttempts: 4, lockoutUntil: null }, now);
        expect(lockout).toEqual(buildLockout("2027-01-01T00:01:00.000Z"));
    });
});

describe("limitLockout", () => {
    it.each([
        ["failures without a lockout", { failedAttempts: 3, lockoutUntil: null }],
        ["a lockout within maxRemainingMs", buildLockout("2027-01-01T00:01:00.000Z")],
    ])("returns %s unchanged", (_description, lockout) => {
        expect(limitLockout(lockout, now, 60_000)).toBe(lockout);
    });

    it("shortens a lockout to maxRemainingMs", () => {
        const lockout = limitLockout(buildLockout("2030-01-01T00:00:00.000Z"), now, 20_000);
        expect(lockout).toEqual(buildLockout("2027-01-01T00:00:20.000Z"));
    });

    it.each(["2026-12-31T23:59:59.000Z", "2027-01-01T00:00:00.000Z", "not a date"])(
        "clears a lockout whose lockoutUntil is %s",
        (lockoutUntil) => {
            expect(limitLockout(buildLockout(lockoutUntil), now, 60_000)).toEqual(NO_LOCKOUT);
        },
    );

    it("clears a lockout when maxRemainingMs is 0", () => {
        expect(limitLockout(buildLockout("2030-01-01T00:00:00.000Z"), now, 0)).toEqual(NO_LOCKOUT);
    });
});

describe("getLockoutSeconds", () => {
    it.each([
        [null, 0],
        ["2026-12-31T23:59:00.000Z", 0],
        ["2027-01-01T00:00:00.001Z", 1],
        ["2027-01-01T00:01:00.000Z", 60],
    ])("converts lockoutUntil %s to %d", (lockoutUntil, expected) => {
        expect(getLockoutSeconds(buildLockout(lockoutUntil), now)).toBe(expected);
    });
});
