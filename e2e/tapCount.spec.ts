import type { Page } from "@playwright/test";
import { buildCard, buildDatabase, buildStepSet, getIds } from "@/test/helpers/builders";
import { openNewCard, pickFromAlbum, recordVoice } from "./support/cardEditor";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { readStoredDatabase } from "./support/storedData";

const STEP_COUNT = 8;

/** Counts the touches that reach the app. Those in the system's album picker are added by each test. */
function getAppTapCount(page: Page): Promise<number> {
    return page.evaluate(() => window.tapCount);
}

async function countVoicedPhotoCards(page: Page): Promise<number> {
    const { cards } = await readStoredDatabase(page);
    return cards.filter((card) => card.visualType === "photo" && card.voicePath !== null).length;
}

async function recordVoices(page: Page, voiceCount: number) {
    for (let index = 0; index < voiceCount; index++) await recordVoice(page);
}

test.beforeEach(async ({ page }) => {
    const cards = Array.from({ length: STEP_COUNT }, (_, index) => buildCard(`Card ${index + 1}`));
    await page.addInitScript(() => {
        window.tapCount = 0;
        window.addEventListener("touchstart", () => window.tapCount++, { capture: true });
    });
    await launchApp(page, { database: buildDatabase({ cards, stepSets: [buildStepSet("Morning", getIds(cards))] }) });
});

test("one card with a photo and a voice takes at most 6 taps", async ({ page }) => {
    const pickerTapCount = 1;

    await openNewCard(page, "Shoes");
    await pickFromAlbum(page, "exif-orientation-6.jpg");
    await recordVoice(page);
    await tapButton(page, "Save");

    await expect.poll(() => countVoicedPhotoCards(page)).toBe(1);
    expect((await getAppTapCount(page)) + pickerTapCount).toBeLessThanOrEqual(6);
});

test("eight photos become a step set that is ready to follow in at most 15 taps", async ({ page }) => {
    // One tap for each photo, and one to confirm the selection.
    const pickerTapCount = STEP_COUNT + 1;

    await tapButton(page, /^Steps/);
    await tapButton(page, "Saved steps");
    await tapButton(page, "Steps from photos");
    await pickFromAlbum(page, ...Array(STEP_COUNT).fill("exif-orientation-6.jpg"));
    await tapButton(page, "Save");

    await expect(getButton(page, "Step 1: Step 1")).toBeVisible();
    await expect(page.getByText("1 / 8")).toBeVisible();
    expect((await getAppTapCount(page)) + pickerTapCount).toBeLessThanOrEqual(15);
});

test("voices for eight cards take at most 20 taps", async ({ page }) => {
    await tapButton(page, /^Steps/);
    await tapButton(page, "Edit steps");
    await tapButton(page, "Record voices");
    await recordVoices(page, STEP_COUNT);

    await expect.poll(() => countVoicedPhotoCards(page)).toBe(STEP_COUNT);
    expect(await getAppTapCount(page)).toBeLessThanOrEqual(20);
});
