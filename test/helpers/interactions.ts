import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

/** After this interval, a second press of the same button is not a double tap. */
export const REPEAT_PRESS_INTERVAL_MS = 600;

/** Presses the control and settles what it started, without advancing the clock. */
export async function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
}

export async function pressButton(name) {
    await pressControl("button", name);
}

/** Both presses arrive before the next render, as they do while the JS thread is busy. */
export async function doubleTapButton(name) {
    const button = screen.getByRole("button", { name });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await advanceTime(0);
}

/** The tab bar is rendered after the screen, so its control is the last one with that label. */
export async function openTab(name) {
    fireEvent.press(screen.getAllByLabelText(name).at(-1));
    await advanceTime(0);
}

export async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
}

export async function performAccessibilityAction(element, actionName) {
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
    await advanceTime(0);
}

export function findAncestor(element, isMatch) {
    return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}
