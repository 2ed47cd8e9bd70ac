import { openTab, pressButton } from "./interactions";

/** The tab, followed by the buttons, that lead to each screen. */
const SCREEN_PATHS = {
    Top: ["Top"],
    Talk: ["Talk"],
    Gallery: ["Gallery"],
    Steps: ["Top", "Steps"],
    Say: ["Top", "Steps", "Say"],
    "the close-up": ["Top", "Steps", "Close-up"],
    "edit mode": ["Top", "Steps", "Edit steps"],
    "the save view": ["Top", "Steps", "Saved steps"],
    "the step-name manager": ["Settings", /^Step names/],
};

/** Start on Top or in Settings. */
export async function openScreen(screenName) {
    const [tabName, ...buttonNames] = SCREEN_PATHS[screenName];
    await openTab(tabName);
    for (const name of buttonNames) await pressButton(name);
}
