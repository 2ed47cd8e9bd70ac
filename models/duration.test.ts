import { formatDuration } from "./duration";

describe("formatDuration", () => {
    it.each([
        [0, "0:00"],
        [39, "0:39"],
        [60, "1:00"],
        [605, "10:05"],
        [59.9, "0:59"],
        [-1, "0:00"],
    ])("formats %d seconds as %s", (seconds, expected) => {
        expect(formatDuration(seconds)).toBe(expected);
    });
});
