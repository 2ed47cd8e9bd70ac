import { getRemainingSeconds } from "./stepTimer";

const START_TIME_MS = 1_000_000;

it.each([
    [0, 20],
    [999, 20],
    [1000, 19],
    [19_999, 1],
    [20_000, 0],
    [90_000, 0],
    [-90_000, 20],
])("getRemainingSeconds of a 20 s timer after %i ms is %i", (elapsedMs, expectedSeconds) => {
    expect(getRemainingSeconds(20, START_TIME_MS, START_TIME_MS + elapsedMs)).toBe(expectedSeconds);
});
