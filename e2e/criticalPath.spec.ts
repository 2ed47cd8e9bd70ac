import type { Page } from "@playwright/test";
import { openNewCard, pickFromAlbum, recordVoice } from "./support/cardEditor";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { getPlayCalls } from "./support/playCalls";
import { readStoredDatabase } from "./support/storedData";
import { longPressDrag, swipeTarget, tapTarget } from "./support/touch";

async function draftVoicedCard(page: Page, name: string, fileName: string) {
    await openNewCard(page, name);
    await pickFromAlbum(page, fileName);
    await recordVoice(page);
}

async function saveCard(page: Page, name: string) {
    await tapButton(page, "Save");
    await expect(getButton(page, name)).toBeVisible();
}

async function getPlayedPaths(page: Page): Promise<string[]> {
    return (await getPlayCalls(page)).map((call) => call.path);
}

test("a learner finishes steps that a supporter made from a photo, a movie and recorded voices", async ({ page }) => {
    test.slow();
    await launchApp(page);

    await test.step("make the cards", async () => {
        await draftVoicedCard(page, "Shoes", "exif-orientation-6.jpg");
        // Unfiled keeps the card apart from the 60 starter cards. The next card starts there too.
        await tapTarget(page, page.getByRole("checkbox", { name: "My cards" }));
        await saveCard(page, "Shoes");
        await draftVoicedCard(page, "Wave", "movie-3s.mp4");
        await saveCard(page, "Wave");
    });

    await test.step("drag them into a new step set", async () => {
        await tapTarget(page, page.getByLabel("Top", { exact: true }));
        await tapButton(page, /^Steps/);
        await tapButton(page, "New");
        await tapButton(page, "Edit steps");
        await tapTarget(page, page.getByRole("tab", { name: "Unfiled" }));
        await longPressDrag(page, getButton(page, "Shoes"), page.getByTestId("step-canvas"));
        await longPressDrag(page, getButton(page, "Wave"), page.getByTestId("step-canvas"));
        await tapButton(page, "Done");
        await expect.poll(async () => (await readStoredDatabase(page)).stepSets[0].cardIds).toHaveLength(2);
    });

    await test.step("relaunch and follow the steps", async () => {
        await page.reload();
        await tapButton(page, /^Steps/);
        await tapButton(page, "Step 1: Shoes");
        await swipeTarget(page, getButton(page, "Step 1: Shoes"), { dx: 160 });
        await expect(page.getByText("2 / 2")).toBeVisible();
        await tapButton(page, "Step 2: Wave");

        const [photoCard, movieCard] = (await readStoredDatabase(page)).cards.slice(-2);
        const expectedPaths = [photoCard.voicePath, movieCard.voicePath, movieCard.visualPath];
        await expect.poll(() => getPlayedPaths(page)).toEqual(expect.arrayContaining(expectedPaths));
        // A voice that the player cannot decode would show the muted icon.
        await expect(page.getByTestId("muted-icon")).toHaveCount(0);

        await swipeTarget(page, getButton(page, "Step 2: Wave"), { dx: 160 });
    });

    await expect(page.getByText("All done")).toBeVisible();
});
