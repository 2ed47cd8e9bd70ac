import type { Page } from "@playwright/test";
import { buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { swipeTarget, tapTarget } from "./support/touch";

/** Rename and Delete together are at least this wide. */
const SWIPE_ACTIONS_WIDTH = 170;

function getRow(page: Page, stepSetName: string) {
    return getButton(page, `${stepSetName}, 0 cards`);
}

async function openSaveView(page: Page, stepSetNames = ["Bedtime", "School"]) {
    await launchApp(page, { database: buildDatabase({ stepSets: stepSetNames.map((name) => buildStepSet(name)) }) });
    await tapButton(page, /^Steps/);
    await tapButton(page, "Saved steps");
}

async function swipeRow(page: Page, stepSetName: string) {
    await swipeTarget(page, getRow(page, stepSetName), { dx: -150 });
    await expect.poll(async () => (await getRow(page, stepSetName).boundingBox()).x).toBeLessThan(-SWIPE_ACTIONS_WIDTH);
}

test.describe("check 7: rename and delete a set", () => {
    test.beforeEach(async ({ page }) => {
        await openSaveView(page);
        await swipeRow(page, "School");
    });

    test("lists a swiped and renamed set under its new name", async ({ page }) => {
        await tapButton(page, "Rename");
        await page.getByRole("textbox", { name: "Name" }).fill("Morning");
        await tapButton(page, "Save");
        await expect(getRow(page, "Morning")).toBeInViewport({ ratio: 0.99 });
    });

    test("removes a swiped and deleted set from the list", async ({ page }) => {
        await tapButton(page, "Delete");
        await tapTarget(page, page.getByRole("dialog").getByRole("button", { name: "Delete" }));
        await expect(page.getByRole("button", { name: "0 cards" })).toHaveText([/Bedtime/]);
    });
});

test("swiping a second row closes the first", async ({ page }) => {
    await openSaveView(page);
    await swipeRow(page, "Bedtime");
    await swipeRow(page, "School");
    await expect(getRow(page, "Bedtime")).toBeInViewport({ ratio: 0.99 });
});

test("a vertical swipe on a row scrolls the list", async ({ page }) => {
    const stepSetNames = Array.from({ length: 30 }, (_, index) => `Set ${index + 1}`);
    await openSaveView(page, stepSetNames);
    await swipeTarget(page, getRow(page, "Set 6"), { dy: -300 });
    await expect(getRow(page, "Set 1")).not.toBeInViewport();
});

test("a fresh install reaches step 1 of Wash hands in three taps", async ({ page }) => {
    await launchApp(page);
    await tapButton(page, /^Steps/);
    await tapButton(page, "Ready-made steps");
    await tapButton(page, "Wash hands");
    await expect(page.getByText("1 / 8")).toBeVisible();
});
