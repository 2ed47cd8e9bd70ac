import type { Page } from "@playwright/test";
import { STARTER_CARDS } from "@/constants/starterCards";
import { buildCards, buildDatabase, buildPage, buildStepSet, getIds } from "@/test/helpers/builders";
import { getButton, openTab, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { listStoredFiles, readStoredDatabase } from "./support/storedData";
import { doubleTap, longPressDrag, tapTarget } from "./support/touch";

const cards = buildCards(2);
const database = buildDatabase({
    cards,
    pages: [buildPage("Home", getIds(cards)), buildPage("School"), buildPage("Park")],
    stepSets: [buildStepSet("Morning", getIds(cards))],
});

async function enterPasscode(page: Page, passcode: string, entryCount = 1) {
    for (let index = 0; index < entryCount; index++) {
        await expect(page.getByLabel("0 of 4 digits entered")).toBeVisible();
        for (const digit of passcode) await tapButton(page, digit);
    }
}

async function readStoredCardIds(page: Page) {
    return (await readStoredDatabase(page)).cards.map((card) => card.id);
}

test("check 9: five wrong passcodes lock entry for 60 seconds", async ({ page }) => {
    const startTimeMs = Date.now();
    await page.clock.setFixedTime(startTimeMs);
    await launchApp(page, { database });
    await openTab(page, "Settings");
    await tapTarget(page, page.getByRole("switch", { name: "Lock Settings" }));
    await enterPasscode(page, "1234", 2);
    await expect(page.getByRole("switch", { name: "Lock Settings" })).toBeChecked();
    await openTab(page, "Top");
    await openTab(page, "Settings");

    await enterPasscode(page, "1111", 5);
    await expect(page.getByText(/^Try again in/)).toBeVisible();
    await expect(getButton(page, "1")).toBeDisabled();

    await page.clock.setFixedTime(startTimeMs + 60_000);
    await expect(getButton(page, "1")).toBeEnabled();
    await enterPasscode(page, "1234");
    await expect(page.getByRole("switch", { name: "Sound" })).toBeVisible();
});

test("check 10: the steps edit lock hides the pencil", async ({ page }) => {
    await launchApp(page, { database });
    await openTab(page, "Settings");
    await tapTarget(page, page.getByRole("switch", { name: "Lock steps editing" }));
    await openTab(page, "Top");
    await tapButton(page, /^Steps/);
    await expect(page.getByText("1 / 2")).toBeVisible();
    await expect(getButton(page, "Edit steps")).toBeHidden();
});

test("check 11: a reset leaves only the seed cards and no media file", async ({ page }) => {
    await launchApp(page, { database });
    await openTab(page, "Settings");
    expect(await listStoredFiles(page, "media")).toHaveLength(6);

    await tapButton(page, "Reset database");
    await tapButton(page, "Continue");
    await expect(getButton(page, "Reset")).toBeEnabled();
    await tapButton(page, "Reset");

    await expect.poll(() => readStoredCardIds(page)).toEqual(STARTER_CARDS.map((card) => card.cardId));
    await expect.poll(() => listStoredFiles(page, "media")).toHaveLength(0);
});

test("check 12: Help shows a message when offline", async ({ page, context }) => {
    await launchApp(page);
    await expect(getButton(page, "Help")).toBeVisible();
    await context.setOffline(true);
    await tapButton(page, "Help");
    await expect(page.getByText("Help needs an internet connection")).toBeVisible();
});

test("a double tap does not pass both reset confirmations", async ({ page }) => {
    await launchApp(page, { database });
    await openTab(page, "Settings");
    await tapButton(page, "Reset database");
    await doubleTap(page, getButton(page, "Continue"));
    await expect(getButton(page, "Reset")).toBeEnabled();
    expect(await readStoredCardIds(page)).toEqual(getIds(cards));
});

test("dragging a row in the page manager reorders Gallery's tabs", async ({ page }) => {
    await launchApp(page, { database });
    await openTab(page, "Settings");
    await tapButton(page, "Pages, 3");
    await longPressDrag(page, getButton(page, "Park, 0 cards"), getButton(page, "Home, 2 cards"));
    await openTab(page, "Gallery");
    await expect(page.getByRole("tab", { name: /^(Home|School|Park)$/ })).toHaveText(["Park", "Home", "School"]);
});
