import { screen } from "@testing-library/react-native";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { LOCKED_SETTINGS, PASSCODE } from "@/test/helpers/passcode";
import { readStoredData } from "@/test/helpers/renderApp";
import {
    enterPasscode,
    isSettingsListShown,
    isSwitchOn,
    openSettings,
    reopenSettings,
    setSwitch,
} from "@/test/helpers/settings";

const ALL_LOCKS_ON = { cardEditLock: true, stepsEditLock: true, settingsLock: true };
const ALL_LOCKS_OFF = { cardEditLock: false, stepsEditLock: false, settingsLock: false };

async function enterPasscodeTwice(passcode) {
    await enterPasscode(passcode);
    await enterPasscode(passcode);
}

describe("turning on Lock Settings", () => {
    let services;

    beforeEach(async () => {
        services = await openSettings();
        await setSwitch("Lock Settings", true);
    });

    it("warns that only reinstalling clears the passcode, and that it erases every card", () => {
        expect(screen.getByText(/only be cleared by reinstalling.*erases every card/)).toBeOnTheScreen();
    });

    it("asks for the passcode a second time", async () => {
        await enterPasscode(PASSCODE);
        expect(screen.getByText("Enter it again")).toBeOnTheScreen();
    });

    it("returns to Settings with the lock on when both entries match", async () => {
        await enterPasscodeTwice(PASSCODE);
        expect(isSwitchOn("Lock Settings")).toBe(true);
    });

    it("starts again when the entries differ", async () => {
        await enterPasscode(PASSCODE);
        await enterPasscode("4321");
        expect(screen.getByText("They did not match. Start again")).toBeOnTheScreen();
        expect(screen.getByText("Choose a passcode")).toBeOnTheScreen();
    });

    it("leaves the lock off on Cancel", async () => {
        await enterPasscode(PASSCODE);
        await pressButton("Cancel");
        expect(await readStoredData(services, "settings")).toMatchObject({ settingsLock: false, passcodeHash: null });
    });
});

describe("with a passcode that was entered", () => {
    let services;

    beforeEach(async () => {
        services = await openSettings({ settings: LOCKED_SETTINGS });
        await enterPasscode(PASSCODE);
    });

    it("turning off Lock Settings deletes the passcode", async () => {
        await setSwitch("Lock Settings", false);
        const settings = await readStoredData(services, "settings");
        expect(settings).toMatchObject({ settingsLock: false, passcodeHash: null, passcodeSalt: null });
    });

    it.each([
        ["accepts the new", "0007", true],
        ["refuses the old", PASSCODE, false],
    ])("Change passcode %s passcode", async (_description, entry, expected) => {
        await pressButton("Change passcode");
        await enterPasscodeTwice("0007");
        await reopenSettings();
        await enterPasscode(entry);
        expect(isSettingsListShown()).toBe(expected);
    });

    it("Lock everything keeps the passcode", async () => {
        await pressButton("Lock everything");
        await pressButton("Turn on all three locks");
        expect(await readStoredData(services, "settings")).toMatchObject({ ...ALL_LOCKS_ON, ...LOCKED_SETTINGS });
    });
});

describe("Lock everything", () => {
    let services;

    beforeEach(async () => {
        services = await openSettings();
        await pressButton("Lock everything");
    });

    it.each(["iPhone and iPad: Guided Access", "Android: app pinning"])("explains %s", (title) => {
        expect(screen.getByText(title)).toBeOnTheScreen();
    });

    it("turns on the three locks once the passcode is set", async () => {
        await pressButton("Turn on all three locks");
        await enterPasscodeTwice(PASSCODE);
        expect(await readStoredData(services, "settings")).toMatchObject(ALL_LOCKS_ON);
    });

    it("ends on Top", async () => {
        await pressButton("Turn on all three locks");
        await enterPasscodeTwice(PASSCODE);
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });

    it("locks Settings at once", async () => {
        await pressButton("Turn on all three locks");
        await enterPasscodeTwice(PASSCODE);
        await openTab("Settings");
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
    });

    it("turns on no lock when setting the passcode is cancelled", async () => {
        await pressButton("Turn on all three locks");
        await pressButton("Cancel");
        expect(await readStoredData(services, "settings")).toMatchObject(ALL_LOCKS_OFF);
    });
});
