import type { Page } from "@playwright/test";
import { buildCards, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { readStoredDatabase } from "./support/storedData";

const MORNING = buildStepSet("Morning", ["Card 1", "Card 2"]);
/** Longer than the interval in which Finished ignores a second press. */
const PRESS_INTERVAL_MS = 1000;

async function openSteps(page: Page, stepSets) {
    await launchApp(page, { database: buildDatabase({ cards: buildCards(3), stepSets }) });
    await tapButton(page, /^Steps/);
}

async function tapButtons(page: Page, ...labels: string[]) {
    for (const label of labels) await tapButton(page, label);
}

test.describe("with single taps only", () => {
    test("a step set is built, reordered and shortened", async ({ page }) => {
        await openSteps(page, []);

        await tapButtons(page, "New", "Add cards", "Card 1", "Card 2", "Card 3");
        await tapButtons(page, "Step 3: Card 3", "Move up");
        await tapButtons(page, "Step 1: Card 1", "Remove", "Done");

        await expect
            .poll(() => readStoredDatabase(page))
            .toMatchObject({ stepSets: [{ cardIds: ["Card 3", "Card 2"] }] });
    });

    test("a step set is followed to All done", async ({ page }) => {
        await page.clock.install();
        await openSteps(page, [MORNING]);

        await tapButton(page, "Finished");
        await page.getByText("2 / 2").waitFor();
        await page.clock.fastForward(PRESS_INTERVAL_MS);
        await tapButton(page, "Finished");

        await expect(page.getByRole("heading", { name: "All done" })).toBeVisible();
    });

    test("a step set is renamed", async ({ page }) => {
        await openSteps(page, [MORNING]);

        await tapButtons(page, "Saved steps", "More for Morning", "Rename");
        await page.getByRole("textbox", { name: "Name" }).fill("Evening");
        await tapButton(page, "Save");

        await expect(getButton(page, "Evening, 2 cards")).toBeVisible();
    });

    test("a step set is deleted", async ({ page }) => {
        await openSteps(page, [MORNING]);

        await tapButtons(page, "Saved steps", "More for Morning", "Delete");
        await page.getByRole("dialog", { name: "Delete “Morning”?" }).waitFor();
        await tapButton(page, "Delete");

        await expect(page.getByRole("heading", { name: "No saved steps" })).toBeVisible();
    });
});
