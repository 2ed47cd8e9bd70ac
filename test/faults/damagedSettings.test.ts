import { createDefaultSettings } from "@/models/settings";
import { LOCKED_SETTINGS } from "@/test/helpers/passcode";
import { DAMAGES, damageEveryCopy, damageSnapshots, damageStoredValue, simulateAppUpdate } from "./damage";
import { rejectOnce } from "./faultInjector";
import { createDevice, launchApp, relaunchApp } from "./harness";

const createLockedDevice = () => createDevice({ settings: LOCKED_SETTINGS });
const invalidateHash = (text) => text.replace(`"${LOCKED_SETTINGS.passcodeHash}"`, "7");

it.each([
    ["is missing", DAMAGES.missing],
    ["is truncated", DAMAGES.truncated],
    ["has a newer version", DAMAGES.newerVersion],
    ["has an invalid hash", invalidateHash],
])("a snapshot keeps the passcode when the stored value %s", async (_title, updateText) => {
    const device = createLockedDevice();
    damageStoredValue(device, "settings", updateText);

    expect((await launchApp(device)).getSettings()).toMatchObject(LOCKED_SETTINGS);
});

it("keeps the passcode when another field is invalid in every copy", async () => {
    const device = createLockedDevice();
    damageEveryCopy(device, "settings", (text) => text.replace('"cardsPerRow":3', '"cardsPerRow":99'));

    expect((await launchApp(device)).getSettings()).toMatchObject({ ...LOCKED_SETTINGS, cardsPerRow: 3 });
});

it("replaces a settings lock whose hash is lost with the edit locks", async () => {
    const device = createLockedDevice();
    damageEveryCopy(device, "settings", invalidateHash);

    const app = await launchApp(device);

    expect(app.getSettings()).toMatchObject({ settingsLock: false, cardEditLock: true, stepsEditLock: true });
});

describe("when every copy is unusable", () => {
    function launchWithUnusableSettings() {
        const device = createLockedDevice();
        damageEveryCopy(device, "settings", DAMAGES.truncated);
        return launchApp(device);
    }

    it("applies the defaults with both edit locks", async () => {
        const app = await launchWithUnusableSettings();

        expect(app.getSettings()).toEqual({ ...createDefaultSettings("en"), cardEditLock: true, stepsEditLock: true });
    });

    it("reports settingsUnreadable", async () => {
        const app = await launchWithUnusableSettings();

        expect(app.getIssues()).toEqual(["settingsUnreadable"]);
    });
});

it("reports lost settings when only media files remain", async () => {
    const device = createDevice();
    damageEveryCopy(device, "settings", DAMAGES.missing);
    damageEveryCopy(device, "database", DAMAGES.missing);

    expect((await launchApp(device)).getIssues()).toContain("settingsUnreadable");
});

it.each([
    ["a read that rejected once", damageSnapshots, DAMAGES.truncated, () => rejectOnce("getItem", "settings")],
    ["a newer version", damageEveryCopy, DAMAGES.newerVersion, () => undefined],
])("merges the passcode with a later change after %s", async (_title, applyDamage, updateText, createFault) => {
    const device = createLockedDevice();
    applyDamage(device, "settings", updateText);
    const app = await launchApp(device, createFault());
    app.actions.updatePreferences({ cardsPerRow: 5 });
    await app.actions.flushWrites();
    simulateAppUpdate(device);

    const relaunchedApp = await relaunchApp(app);

    expect(relaunchedApp.getSettings()).toMatchObject({ ...LOCKED_SETTINGS, cardsPerRow: 5, cardEditLock: false });
});
