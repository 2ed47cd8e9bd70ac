export const SECONDS_PER_MINUTE = 60;

/** Formats `seconds` as minutes and seconds, such as "0:39". A fraction is truncated. */
export function formatDuration(seconds: number): string {
    const totalSeconds = Math.max(0, Math.floor(seconds));
    const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
    const remainingSeconds = totalSeconds % SECONDS_PER_MINUTE;
    return `${minutes}:${String(remainingSeconds).padStart(2, "0")}`;
}
