import { screen } from "@testing-library/react-native";
import { pressHardwareBack, setAppState } from "@/test/helpers/deviceEvents";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { LOCKED_SETTINGS, PASSCODE } from "@/test/helpers/passcode";
import { advanceTime, relaunchApp } from "@/test/helpers/renderApp";
import {
    enterPasscode,
    enterWrongPasscodes,
    isSettingsListShown,
    openSettings,
    reopenSettings,
} from "@/test/helpers/settings";

const DAY_MS = 86_400_000;

async function unlockSettings() {
    await openSettings({ settings: LOCKED_SETTINGS });
    await enterPasscode(PASSCODE);
}

async function startLockout() {
    const services = await openSettings({ settings: { ...LOCKED_SETTINGS, failedAttempts: 4 } });
    await enterWrongPasscodes(1);
    return services;
}

describe("the passcode prompt", () => {
    it("replaces Settings while the lock is on", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
        expect(screen.queryByText("Sound", { includeHiddenElements: true })).toBeNull();
    });

    it("opens Settings on the correct passcode", async () => {
        await unlockSettings();
        expect(isSettingsListShown()).toBe(true);
    });

    it("reports a wrong passcode", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        await enterWrongPasscodes(1);
        expect(screen.getByText("Wrong passcode")).toBeOnTheScreen();
    });

    it("deletes the last digit", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        await enterPasscode("129");
        await pressButton("Delete the last digit");
        await enterPasscode("34");
        expect(isSettingsListShown()).toBe(true);
    });

    it("discards a partial entry on leaving Settings", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        await enterPasscode("123");
        await reopenSettings();
        expect(screen.getByLabelText("0 of 4 digits entered")).toBeOnTheScreen();
    });

    it("accepts another entry after hashing fails", async () => {
        const services = await openSettings({ settings: LOCKED_SETTINGS });
        jest.spyOn(services.crypto, "hashSha256").mockRejectedValueOnce(new Error("digest failed"));
        await enterPasscode(PASSCODE);
        await enterPasscode(PASSCODE);
        expect(isSettingsListShown()).toBe(true);
    });

    it("goes to Top on Android's Back button", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        await pressHardwareBack();
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });
});

describe("relocking", () => {
    it("happens on leaving for another tab", async () => {
        await unlockSettings();
        await reopenSettings();
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
    });

    it("happens when the card editor covers Settings", async () => {
        await unlockSettings();
        await openTab("Create a card");
        await pressHardwareBack();
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
    });

    it("happens on going to the background", async () => {
        await unlockSettings();
        await setAppState("background");
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
    });

    it.each(["Pages, 1", "Step names, 0", "Change passcode", "Lock everything"])(
        "covers the screen of %s",
        async (label) => {
            await unlockSettings();
            await pressButton(label);
            await reopenSettings();
            expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
        },
    );

    it("returns to the first screen of Settings after the next unlock", async () => {
        await unlockSettings();
        await pressButton("Pages, 1");
        await reopenSettings();
        await enterPasscode(PASSCODE);
        expect(isSettingsListShown()).toBe(true);
    });

    it("closes an open dialog", async () => {
        await unlockSettings();
        await pressButton("Reset database");
        await setAppState("background");
        expect(screen.queryByText("Reset the database?")).toBeNull();
    });

    it("keeps an open dialog when the lock is off", async () => {
        await openSettings();
        await pressButton("Reset database");
        await setAppState("background");
        expect(screen.getByText("Reset the database?")).toBeOnTheScreen();
    });
});

describe("the lockout", () => {
    it("counts down", async () => {
        await startLockout();
        await advanceTime(21_000);
        expect(screen.getByText("Try again in 0:39")).toBeOnTheScreen();
    });

    it("refuses the correct passcode", async () => {
        await startLockout();
        await advanceTime(59_000);
        await enterPasscode(PASSCODE);
        expect(isSettingsListShown()).toBe(false);
    });

    it("allows five new entries after it ends", async () => {
        await startLockout();
        await advanceTime(60_000);
        await enterWrongPasscodes(4);
        await enterPasscode(PASSCODE);
        expect(isSettingsListShown()).toBe(true);
    });

    it("counts wrong entries across a relaunch", async () => {
        const services = await openSettings({ settings: LOCKED_SETTINGS });
        await enterWrongPasscodes(4);
        await relaunchApp(services);
        await openTab("Settings");
        await enterWrongPasscodes(1);
        expect(screen.getByText("Try again in 1:00")).toBeOnTheScreen();
    });

    it("survives a relaunch", async () => {
        await relaunchApp(await startLockout());
        await openTab("Settings");
        expect(screen.getByText("Too many wrong entries")).toBeOnTheScreen();
    });

    it("ends after 60 seconds when the clock is set back during it", async () => {
        await startLockout();
        await advanceTime(30_000);
        jest.setSystemTime(Date.now() - DAY_MS);
        await advanceTime(30_000);
        await enterPasscode(PASSCODE);
        expect(isSettingsListShown()).toBe(true);
    });

    it("has at most 60 seconds left when the clock was set back before the launch", async () => {
        const lockoutUntil = new Date(Date.now() + DAY_MS).toISOString();
        await openSettings({ settings: { ...LOCKED_SETTINGS, failedAttempts: 5, lockoutUntil } });
        expect(screen.getByText("Try again in 1:00")).toBeOnTheScreen();
    });
});
