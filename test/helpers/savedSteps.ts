import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton } from "./interactions";
import { advanceTime, renderApp } from "./renderApp";

export async function openSaveView(launchOptions) {
    const services = await renderApp(launchOptions);
    await pressButton("Steps");
    await pressButton("Saved steps");
    return services;
}

/** Jest has no layout, so the swipeable cannot measure its actions. This sends the event that ends a swipe. */
export async function swipeStepSetRow(rowLabel) {
    fireEvent(screen.getByRole("button", { name: rowLabel }), "swipeableWillOpen");
    await advanceTime(0);
}

export async function chooseStepSetAction(stepSetName, actionLabel) {
    await pressButton(`More for ${stepSetName}`);
    await pressButton(actionLabel);
}
