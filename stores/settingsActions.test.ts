import { createFakeServices } from "@/test/fakes/fakeServices";
import { LOCKED_SETTINGS, PASSCODE, WRONG_PASSCODE } from "@/test/helpers/passcode";
import { isSettingsLocked } from "./applyChange";
import { createStores } from "./createStores";

function createStoresWithSettings(settings = {}) {
    const stores = createStores(createFakeServices(), jest.fn());
    stores.settingsStore.setState(settings);
    return stores;
}

describe("enableSettingsLock", () => {
    it("stores the SHA-256 hash of the salt followed by the passcode", async () => {
        const { actions, services, settingsStore } = createStoresWithSettings();
        services.crypto.createSalt = async () => LOCKED_SETTINGS.passcodeSalt;
        await actions.enableSettingsLock(PASSCODE);
        expect(settingsStore.getState()).toEqual({ ...settingsStore.getInitialState(), ...LOCKED_SETTINGS });
    });

    it("creates a new salt for each passcode", async () => {
        const { actions, settingsStore } = createStoresWithSettings(LOCKED_SETTINGS);
        await actions.unlockSettings(PASSCODE);
        await actions.enableSettingsLock(PASSCODE);
        expect(settingsStore.getState().passcodeSalt).not.toBe(LOCKED_SETTINGS.passcodeSalt);
    });

    it("leaves Settings locked when it is relocked during hashing", async () => {
        const stores = createStoresWithSettings();
        const pendingResult = stores.actions.enableSettingsLock(PASSCODE);
        stores.actions.relockSettings();
        await pendingResult;
        expect(isSettingsLocked(stores)).toBe(true);
    });
});

describe("unlockSettings", () => {
    it("leaves Settings locked when it is relocked during hashing", async () => {
        const stores = createStoresWithSettings(LOCKED_SETTINGS);
        const pendingResult = stores.actions.unlockSettings(PASSCODE);
        stores.actions.relockSettings();
        await pendingResult;
        expect(isSettingsLocked(stores)).toBe(true);
    });

    it("resets failedAttempts on the correct passcode", async () => {
        const { actions, settingsStore } = createStoresWithSettings({ ...LOCKED_SETTINGS, failedAttempts: 4 });
        await actions.unlockSettings(PASSCODE);
        expect(settingsStore.getState().failedAttempts).toBe(0);
    });

    it("refuses the correct passcode during a lockout", async () => {
        const { actions } = createStoresWithSettings({ ...LOCKED_SETTINGS, failedAttempts: 4 });
        await actions.unlockSettings(WRONG_PASSCODE);
        expect(await actions.unlockSettings(PASSCODE)).toBe(false);
    });

    it("does not count an entry made during a lockout", async () => {
        const { actions, settingsStore } = createStoresWithSettings({ ...LOCKED_SETTINGS, failedAttempts: 4 });
        await actions.unlockSettings(WRONG_PASSCODE);
        await actions.unlockSettings(WRONG_PASSCODE);
        expect(settingsStore.getState().failedAttempts).toBe(5);
    });
});

describe("while Settings is locked", () => {
    it.each([
        ["updatePreferences", { cardEditLock: false }],
        ["enableSettingsLock", "9999"],
        ["disableSettingsLock", undefined],
    ])("%s changes nothing", async (actionName, argument) => {
        const { actions, settingsStore } = createStoresWithSettings({ ...LOCKED_SETTINGS, cardEditLock: true });
        const expected = settingsStore.getState();
        await actions[actionName](argument);
        expect(settingsStore.getState()).toBe(expected);
    });
});
