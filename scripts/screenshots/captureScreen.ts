import type { Browser, Page } from "@playwright/test";
import { openScreenState } from "@/e2e/support/screenStates";
import type { Language } from "@/models/language";

/** Longer than any of the app's animations, and than the time for which a tapped control stays dimmed. */
const ANIMATION_TIMEOUT_MS = 600;

async function waitForFinalFrame(page: Page): Promise<void> {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    // A lazy image that is scrolled out of view would never load.
    await page.evaluate(() => document.querySelectorAll("img").forEach((image) => (image.loading = "eager")));
    await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
}

/** Returns a PNG of `stateName`, taken in a browser context of its own. */
export async function captureScreen(browser: Browser, stateName: string, language: Language): Promise<Buffer> {
    const page = await browser.newPage({ locale: language });
    await openScreenState(page, stateName, language);
    await waitForFinalFrame(page);
    const screenshot = await page.screenshot();
    await page.close();
    return screenshot;
}
