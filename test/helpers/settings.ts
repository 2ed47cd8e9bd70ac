import { fireEvent, screen } from "@testing-library/react-native";
import { openTab, pressButton, pressControl } from "./interactions";
import { advanceTime, renderApp } from "./renderApp";

const FINAL_CONFIRM_DELAY_MS = 1000;

export async function openSettings(launchOptions) {
    const services = await renderApp(launchOptions);
    await openTab("Settings");
    return services;
}

export async function reopenSettings() {
    await openTab("Top");
    await openTab("Settings");
}

export async function setSwitch(name, isOn) {
    fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
    await advanceTime(0);
}

export async function chooseSetting(label, optionLabel) {
    await pressButton(new RegExp(`^${label}, `));
    await pressControl("radio", optionLabel);
}

export async function enterPasscode(digits) {
    for (const digit of digits) await pressButton(digit);
}

export async function enterWrongPasscodes(entryCount) {
    await enterPasscode("1111".repeat(entryCount));
}

export async function confirmReset() {
    await pressButton("Reset database");
    await pressButton("Continue");
    await advanceTime(FINAL_CONFIRM_DELAY_MS);
    await pressButton("Reset");
}

export function isSettingsListShown() {
    return screen.queryByRole("switch", { name: "Sound" }) !== null;
}
