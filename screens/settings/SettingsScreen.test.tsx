import { fireEvent, screen } from "@testing-library/react-native";
import { version } from "@/package.json";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { readStoredData, relaunchApp } from "@/test/helpers/renderApp";
import { chooseSetting, isSettingsListShown, isSwitchOn, openSettings, setSwitch } from "@/test/helpers/settings";

describe("switches", () => {
    it.each([
        ["Sound", "soundOn", false],
        ["Lock card editing", "cardEditLock", true],
        ["Lock steps editing", "stepsEditLock", true],
    ])("%s stores %s", async (label, key, isOn) => {
        const services = await openSettings();
        await setSwitch(label, isOn);
        expect(await readStoredData(services, "settings")).toHaveProperty(key, isOn);
    });

    it("toggles on a tap on the label", async () => {
        await openSettings();
        fireEvent.press(screen.getByText("Sound", { includeHiddenElements: true }));
        expect(isSwitchOn("Sound")).toBe(false);
    });
});

describe("choices", () => {
    it.each([
        ["Card name", "Top", { textPosition: "top" }],
        ["Card name", "Hidden", { textPosition: "hidden" }],
        ["Card language", "日本語", { cardLanguage: "ja" }],
        ["Cards per row", "2", { cardsPerRow: 2 }],
        ["Cards per row", "6", { cardsPerRow: 6 }],
        ["Steps layout", "Now and next", { stepsLayout: "nowAndNext" }],
        ["Steps layout", "One step", { stepsLayout: "oneStep" }],
        ["Long press", "Short (0.3 s)", { longPressDurationMs: 300 }],
        ["Long press", "Long (1 s)", { longPressDurationMs: 1000 }],
    ])("%s stores %s", async (label, optionLabel, expected) => {
        const services = await openSettings();
        await chooseSetting(label, optionLabel);
        expect(await readStoredData(services, "settings")).toMatchObject(expected);
    });

    it("offers 2 to 6 cards per row", async () => {
        await openSettings();
        await pressButton("Cards per row, 3");
        const labels = screen.getAllByRole("radio").map((option) => option.props.accessibilityLabel);
        expect(labels).toEqual(["2", "3", "4", "5", "6"]);
    });

    it("marks the current option", async () => {
        await openSettings({ settings: { cardsPerRow: 4 } });
        await pressButton("Cards per row, 4");
        expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("4");
    });

    it("shows the chosen option after a relaunch", async () => {
        const services = await openSettings();
        await chooseSetting("Card language", "日本語");
        await relaunchApp(services);
        await openTab("Settings");
        expect(screen.getByRole("button", { name: "Card language, 日本語" })).toBeOnTheScreen();
    });
});

describe("About", () => {
    it.each([
        `Version ${version}`,
        "Nothing leaves this device",
        /If this device is lost.*your cards are lost/,
        /OpenMoji.*CC BY-SA 4\.0/,
        "M PLUS Rounded 1c",
        "Ionicons",
        "Emojibase",
    ])("shows %s", async (text) => {
        await openSettings();
        await pressButton("About");
        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it("returns to Settings on Back", async () => {
        await openSettings();
        await pressButton("About");
        await pressButton("Back");
        expect(isSettingsListShown()).toBe(true);
    });
});
