import { en } from "@/locales/en";
import { ja } from "@/locales/ja";
import { getOtherLanguage, LANGUAGES } from "@/models/language";
import { HELP_PAGE_PATHS } from "@/scripts/expo/helpPage";
import { findAxeViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const TRANSLATIONS = { en, ja };

function listStrings(translations: object): string[] {
    return Object.values(translations).flatMap((value) => (typeof value === "string" ? value : listStrings(value)));
}

for (const language of LANGUAGES) {
    test.describe(HELP_PAGE_PATHS[language], () => {
        test.use({ viewport: { width: 320, height: 568 } });
        test.beforeEach(({ page }) => page.goto(HELP_PAGE_PATHS[language]));

        test("loads every image", async ({ page }) => {
            const brokenUrls = await page
                .locator("img")
                .evaluateAll((images: HTMLImageElement[]) =>
                    images.filter((image) => image.naturalWidth === 0).map((image) => image.src),
                );
            expect(brokenUrls).toEqual([]);
        });

        test("shows screenshots only in its own language", async ({ page }) => {
            await expect(page.locator("figure img").first()).toBeVisible();
            await expect(page.locator(`figure img:not([src^="images/${language}/"])`)).toHaveCount(0);
        });

        test("has no script", async ({ page }) => {
            await expect(page.locator("script")).toHaveCount(0);
        });

        test("requests nothing from another origin", async ({ page, baseURL }) => {
            const origins = (await page.requests()).map((request) => new URL(request.url()).origin);
            expect(new Set(origins)).toEqual(new Set([baseURL]));
        });

        test("links to the page in the other language", async ({ page }) => {
            await page.locator("a[hreflang]").tap();
            await expect(page.locator("html")).toHaveAttribute("lang", getOtherLanguage(language));
        });

        test("has a target for every link within the page", async ({ page }) => {
            const brokenHashes = await page
                .locator("a[href^='#']")
                .evaluateAll((links: HTMLAnchorElement[]) =>
                    links.map((link) => link.hash).filter((hash) => !document.querySelector(hash)),
                );
            expect(brokenHashes).toEqual([]);
        });

        test("quotes the app's exact labels in its <b> elements", async ({ page }) => {
            const appStrings = listStrings(TRANSLATIONS[language]);
            const labels = await page.locator("b").allInnerTexts();
            expect(labels.filter((label) => !appStrings.includes(label))).toEqual([]);
        });

        test("states under Privacy that a lost device means lost cards", async ({ page }) => {
            await expect(page.locator("#privacy")).toContainText(TRANSLATIONS[language].about.noBackupMessage);
        });

        test("fits the width of a small phone", async ({ page }) => {
            await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320);
        });

        test("has no serious or critical axe violation", async ({ page }) => {
            expect(await findAxeViolations(page)).toEqual([]);
        });
    });
}
