import type { Page } from "@playwright/test";
import { getMediaPaths } from "@/models/card";
import type { Database } from "@/models/database";
import { createDefaultSettings, type Settings } from "@/models/settings";
import { recordPlayCalls } from "./playCalls";
import { seedMedia } from "./seedMedia";

interface LaunchOptions {
    /** Without it the app starts as on its first run. */
    database?: Database;
    /** Overrides of the English default settings. */
    settings?: Partial<Settings>;
}

/** In a browser AsyncStorage is localStorage. */
export async function seedDocument(page: Page, key: string, data: Database | Settings) {
    const value = JSON.stringify({ schemaVersion: 1, revision: 1, data });
    await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
}

/** Seeds the storage once and opens the app, so `page.reload()` is a relaunch that keeps every change. */
export async function launchApp(page: Page, { database, settings }: LaunchOptions = {}) {
    await page.goto("/blank.html");
    if (database) {
        await seedDocument(page, "database", database);
        await seedMedia(page, database.cards.flatMap(getMediaPaths));
    }
    if (settings) await seedDocument(page, "settings", { ...createDefaultSettings("en"), ...settings });

    await recordPlayCalls(page);
    await page.goto("/");
}
