import type { Page } from "@playwright/test";
import type { Language } from "@/models/language";
import { launchApp } from "../launchApp";
import { createSampleDatabase } from "../sampleDatabase";
import { createAppDriver, type AppDriver } from "./appDriver";
import { CARD_EDITOR_STATES } from "./cardEditorStates";
import { GALLERY_STATES } from "./galleryStates";
import { MANUAL_STATES } from "./manualStates";
import { SETTINGS_STATES } from "./settingsStates";
import { STEP_RUN_STATES } from "./stepRunStates";
import { STEP_SET_STATES } from "./stepSetStates";
import { TOP_STATES } from "./topStates";
import type { ScreenStates } from "./types";

/** Every screen and notable state. The accessibility tests visit all of them, and the screenshots show some. */
export const SCREEN_STATES: ScreenStates = {
    ...TOP_STATES,
    ...STEP_RUN_STATES,
    ...STEP_SET_STATES,
    ...MANUAL_STATES,
    ...GALLERY_STATES,
    ...CARD_EDITOR_STATES,
    ...SETTINGS_STATES,
};

async function storeCorruptDatabase(page: Page) {
    await page.goto("/blank.html");
    await page.evaluate(() => localStorage.setItem("database", "invalid JSON"));
}

/** Launches the app and reaches `stateName`. `page` must be in a new browser context whose locale is `language`. */
export async function openScreenState(page: Page, stateName: string, language: Language): Promise<AppDriver> {
    const state = SCREEN_STATES[stateName];
    if (!state) throw new Error(`openScreenState: stateName "${stateName}" is not in SCREEN_STATES`);
    const { storage = "sample", settings, viewport } = state;

    if (viewport) await page.setViewportSize(viewport);
    if (storage === "corrupt") await storeCorruptDatabase(page);
    await launchApp(page, {
        database: storage === "sample" ? createSampleDatabase(language) : undefined,
        settings: { cardLanguage: language, ...settings },
    });

    const app = createAppDriver(page, language);
    await state.open(app);
    return app;
}
