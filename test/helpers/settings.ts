import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openTab, pressButton, pressControl } from "./interactions";
import { WRONG_PASSCODE } from "./passcode";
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

/** Testing Library's role queries and `toBeChecked` do not recognize Android's native switch. */
function getSwitch(name) {
    return screen.getByLabelText(name);
}

export function isSwitchOn(name) {
    const { props } = getSwitch(name);
    return Platform.OS === "android" ? props.on : props.value;
}

export async function setSwitch(name, isOn) {
    fireEvent(getSwitch(name), "valueChange", isOn);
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
    await enterPasscode(WRONG_PASSCODE.repeat(entryCount));
}

export async function confirmReset() {
    await pressButton("Reset database");
    await pressButton("Continue");
    await advanceTime(FINAL_CONFIRM_DELAY_MS);
    await pressButton("Reset");
}

export function isSettingsListShown() {
    return screen.queryByLabelText("Sound") !== null;
}
