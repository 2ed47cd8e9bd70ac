import { screen, within } from "@testing-library/react-native";
import { buildDatabase } from "./builders";
import { doubleTapCard } from "./gallery";
import { openTab, pressButton, REPEAT_PRESS_INTERVAL_MS } from "./interactions";
import { createPickedPhoto } from "./pickedMedia";
import { advanceTime, readStoredData, renderApp } from "./renderApp";

/** Launches the app, by default without cards, and opens Create a card. */
export async function openNewCard(options = {}) {
    const services = await renderApp({ database: buildDatabase(), ...options });
    await openTab("Create a card");
    return services;
}

/** Launches the app and opens the card named `name` from Gallery. */
export async function openStoredCard(name, options) {
    const services = await renderApp(options);
    await openTab("Gallery");
    await doubleTapCard(name);
    return services;
}

export async function pickFromAlbum(services, files = [createPickedPhoto(services)]) {
    services.mediaPicker.pickFromAlbum.mockResolvedValueOnce(files);
    await pressButton("Album");
    await advanceTime(REPEAT_PRESS_INTERVAL_MS);
}

export async function recordVoice(durationMs = 2000) {
    await pressButton("Record");
    await advanceTime(durationMs);
    await pressButton("Stop");
    await advanceTime(REPEAT_PRESS_INTERVAL_MS);
}

/** Presses Save and returns the last stored card. */
export async function saveCard(services) {
    await pressButton("Save");
    return (await readStoredData(services, "database")).cards.at(-1);
}

export function getPreview() {
    return within(screen.getByRole("img", { name: "Preview of the card" }));
}
