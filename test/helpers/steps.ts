import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { buildDatabase, buildStepSet, buildVoicedCard, getIds } from "./builders";
import { findAncestor, pressButton, REPEAT_PRESS_INTERVAL_MS } from "./interactions";
import { advanceTime, renderApp } from "./renderApp";

/** Builds one step set, "Wash", with a step for each of `cards`. */
export function buildStepsDatabase(cards = ["Soap", "Rub", "Dry"].map((name) => buildVoicedCard(name))) {
    return buildDatabase({ cards, stepSets: [buildStepSet("Wash", getIds(cards))] });
}

/** Launches the app with the options of `renderApp` and opens Steps. */
export async function openSteps({ database = buildStepsDatabase(), ...options } = {}) {
    const services = await renderApp({ database, ...options });
    await pressButton("Steps");
    return services;
}

/** `number` starts at 1. */
export function getStep(number) {
    return screen.getByRole("button", { name: new RegExp(`^Step ${number}[:,]`) });
}

export async function finishSteps(stepCount) {
    for (let index = 0; index < stepCount; index++) {
        await advanceTime(REPEAT_PRESS_INTERVAL_MS);
        await pressButton("Finished");
    }
}

/** Like the native handler, it activates the nearest gesture only when `durationMs` reaches its minimum. */
export async function longPressElement(element, durationMs = 600) {
    const { gesture } = findAncestor(element, (ancestor) => "gesture" in ancestor.props).props;
    if (durationMs >= gesture.config.minDurationMs) act(() => fireGestureHandler(gesture));
    await advanceTime(0);
}
