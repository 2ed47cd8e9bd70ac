/** Rounds up, so 0 means that the time has elapsed. A clock set back never yields more than `durationSeconds`. */
export function getRemainingSeconds(durationSeconds: number, startTimeMs: number, currentTimeMs: number): number {
    const elapsedSeconds = Math.max(0, Math.floor((currentTimeMs - startTimeMs) / 1000));
    return Math.max(0, durationSeconds - elapsedSeconds);
}
