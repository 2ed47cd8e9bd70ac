import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { keepAwake } from "./keepAwake";

jest.mock("expo-keep-awake");

const activeTags = new Set();

beforeEach(() => {
    activeTags.clear();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

describe("acquireWakeLock", () => {
    it("activates one lock", () => {
        keepAwake.acquireWakeLock();

        expect(activeTags.size).toBe(1);
    });

    it("returns a function that releases the lock", () => {
        const releaseWakeLock = keepAwake.acquireWakeLock();

        releaseWakeLock();

        expect(activeTags.size).toBe(0);
    });

    it("keeps an overlapping lock when another is released", () => {
        const releaseFirstLock = keepAwake.acquireWakeLock();
        keepAwake.acquireWakeLock();

        releaseFirstLock();

        expect(activeTags.size).toBe(1);
    });
});
