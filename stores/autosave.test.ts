import { blockWrites } from "@/test/faults/faultInjector";
import { createDevice, launchApp, relaunchApp, waitForSave, waitUntilIdle } from "@/test/faults/harness";
import { listPaths, takeOperationsNamed } from "@/test/faults/queries";
import { LOCKED_SETTINGS, PASSCODE, WRONG_PASSCODE } from "@/test/helpers/passcode";
import { SNAPSHOT_DELAY_MS } from "./autosave";

async function launchIdleApp() {
    const app = await launchApp();
    await waitUntilIdle();
    app.takeOperations();
    return app;
}

/** Renames the step set to "Name 1", "Name 2" and so on. */
async function repeatRename(app, editCount, intervalMs) {
    for (let editNumber = 1; editNumber <= editCount; editNumber++) {
        app.actions.renameStepSet("Wash", `Name ${editNumber}`);
        await jest.advanceTimersByTimeAsync(intervalMs);
    }
}

it("does no storage work in the frame of an edit", async () => {
    const app = await launchIdleApp();

    await repeatRename(app, 1, 16);

    expect(app.takeOperations()).toEqual([]);
});

it("only writes the stored value for an edit that orphans nothing", async () => {
    const app = await launchIdleApp();

    app.actions.moveStep("Wash", 0, 1);
    await waitForSave();

    expect(app.takeOperations()).toEqual(["setItem database"]);
});

it("does not write the database for a change of the settings", async () => {
    const app = await launchIdleApp();

    app.actions.updatePreferences({ soundOn: false });
    await waitForSave();

    expect(app.takeOperations()).toEqual(["setItem settings"]);
});

describe("50 edits during a pending write", () => {
    async function editDuringPendingWrite() {
        const app = await launchIdleApp();
        const unblockWrites = blockWrites(app);
        app.actions.addPage("School");
        await waitForSave();
        app.takeOperations();

        await repeatRename(app, 50, 100);
        unblockWrites();
        await waitUntilIdle();
        return app;
    }

    it("cause one more write", async () => {
        expect(takeOperationsNamed(await editDuringPendingWrite(), "setItem")).toEqual(["setItem database"]);
    });

    it("store the last edit", async () => {
        const app = await relaunchApp(await editDuringPendingWrite());

        expect(app.getDatabase().stepSets[0].name).toBe("Name 50");
    });
});

it("writes one snapshot after a series of edits", async () => {
    const app = await launchIdleApp();

    await repeatRename(app, 5, SNAPSHOT_DELAY_MS / 2);
    await waitUntilIdle();

    expect(takeOperationsNamed(app, "writeText")).toHaveLength(1);
});

it("keeps the two newest snapshots of each document", async () => {
    const app = await launchIdleApp();

    await repeatRename(app, 3, SNAPSHOT_DELAY_MS * 2);

    const fileNames = ["database-4", "database-5", "settings-1", "settings-2"];
    expect(listPaths(app.device, "snapshots")).toEqual(fileNames.map((fileName) => `snapshots/${fileName}.json`));
});

it("flushWrites stores an edit and its snapshot without waiting for a timer", async () => {
    const app = await launchIdleApp();
    app.actions.addPage("School");

    await app.actions.flushWrites();

    expect(app.device.fileStore.files.get("snapshots/database-3.json")).toContain("School");
});

describe("an app that ends before any timer fires", () => {
    async function relaunchWithoutTimers(app) {
        await jest.advanceTimersByTimeAsync(0);
        return relaunchApp(app);
    }

    it("keeps a new passcode", async () => {
        const app = await launchIdleApp();

        await app.actions.enableSettingsLock(PASSCODE);

        expect((await relaunchWithoutTimers(app)).getSettings().settingsLock).toBe(true);
    });

    it("keeps a lockout", async () => {
        const app = await launchApp(createDevice({ settings: { ...LOCKED_SETTINGS, failedAttempts: 4 } }));

        await app.actions.unlockSettings(WRONG_PASSCODE);

        expect((await relaunchWithoutTimers(app)).getSettings().lockoutUntil).not.toBeNull();
    });
});
