import type { Page } from "@playwright/test";
import { buildCards, buildDatabase, buildPage, getIds } from "@/test/helpers/builders";
import { getButton, getTab, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { readStoredDatabase } from "./support/storedData";
import {
    doubleTap,
    getPoint,
    longPressDrag,
    PRIMARY_FINGER_ID,
    startLongPress,
    swipeTarget,
    tapTarget,
} from "./support/touch";

const SECOND_FINGER_ID = 1;

async function openGallery(page: Page, { cardCount = 3, otherPageNames = ["School"] } = {}) {
    const cards = buildCards(cardCount);
    const pages = [buildPage("Home", getIds(cards)), ...otherPageNames.map((name) => buildPage(name))];
    await launchApp(page, { database: buildDatabase({ cards, pages }) });
    await tapTarget(page, getTab(page, "Gallery"));
}

/** Polls the stored card ids of each page, in page order. */
function expectStoredPages(page: Page) {
    return expect.poll(async () => (await readStoredDatabase(page)).pages.map(({ cardIds }) => cardIds));
}

test("check 1: a fresh install shows the seeded cards on My cards with muted icons", async ({ page }) => {
    await launchApp(page);
    await tapTarget(page, getTab(page, "Gallery"));

    await expect(getTab(page, "My cards")).toHaveAttribute("aria-selected", "true");
    await expect(getButton(page, "Stop")).toBeVisible();
    await expect(page.getByTestId("card-cell").filter({ hasNot: page.getByTestId("muted-icon") })).toHaveCount(0);
});

test("check 8: a copied card is on both pages, and a new name shows on both", async ({ page }) => {
    await openGallery(page);
    await longPressDrag(page, getButton(page, "Card 1"), page.getByTestId("copy-pad"), getTab(page, "School"));

    await doubleTap(page, getButton(page, "Card 1"));
    await page.getByRole("textbox", { name: "Name", exact: true }).fill("Backpack");
    await tapTarget(page, page.getByRole("button", { name: "Save" }));

    await expect(getButton(page, "Backpack")).toBeVisible();
    await tapTarget(page, getTab(page, "School"));
    await expect(getTab(page, "School")).toHaveAttribute("aria-selected", "true");
    await expect(getButton(page, "Backpack")).toBeVisible();
});

test("a second finger on the Copy pad copies, while it is still down", async ({ page }) => {
    await openGallery(page);
    const touchscreen = await startLongPress(page, getButton(page, "Card 2"));
    await touchscreen.pressFinger(SECOND_FINGER_ID, await getPoint(page.getByTestId("copy-pad")));
    await touchscreen.dragFinger(PRIMARY_FINGER_ID, getTab(page, "School"));
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
    await expectStoredPages(page).toEqual([["Card 1", "Card 2", "Card 3"], ["Card 2"]]);
});

test("a horizontal drag reorders the page", async ({ page }) => {
    await openGallery(page);
    await longPressDrag(page, getButton(page, "Card 3"), getButton(page, "Card 1"));
    await expectStoredPages(page).toEqual([["Card 3", "Card 1", "Card 2"], []]);
});

test("a drop on a tab moves the card", async ({ page }) => {
    await openGallery(page);
    await longPressDrag(page, getButton(page, "Card 2"), getTab(page, "School"));
    await expectStoredPages(page).toEqual([["Card 1", "Card 3"], ["Card 2"]]);
});

test("a drop on the trash zone removes the card from the page", async ({ page }) => {
    await openGallery(page);
    await longPressDrag(page, getButton(page, "Card 2"), page.getByTestId("trash-pad"));
    await expectStoredPages(page).toEqual([["Card 1", "Card 3"], []]);
});

test("a drag that is cancelled over the trash zone keeps the card", async ({ page }) => {
    await openGallery(page);
    const touchscreen = await startLongPress(page, getButton(page, "Card 2"));
    await touchscreen.dragFinger(PRIMARY_FINGER_ID, page.getByTestId("trash-pad"));
    await touchscreen.cancelTouches();
    await expect(page.getByTestId("trash-pad")).toBeHidden();
    await expect(getButton(page, "Card 2")).toBeVisible();
});

test("a horizontal swipe on a card turns the page", async ({ page }) => {
    await openGallery(page);
    await swipeTarget(page, getButton(page, "Card 3"), { dx: -200 });
    await expect(getTab(page, "School")).toHaveAttribute("aria-selected", "true");
});

test("a vertical swipe on a card scrolls", async ({ page }) => {
    await openGallery(page, { cardCount: 60 });
    await swipeTarget(page, getButton(page, "Card 11"), { dy: -300 });
    await expect(getButton(page, "Card 1")).not.toBeInViewport();
});

test("a double tap far down a page of 2,000 cards opens that card", async ({ page }) => {
    await openGallery(page, { cardCount: 2000 });
    const { height: rowHeight } = await getButton(page, "Card 1").boundingBox();
    await page.getByTestId("card-grid").evaluate((grid, offset) => (grid.scrollTop = offset), 600 * rowHeight);
    await doubleTap(page, getButton(page, "Card 1805"));
    await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("Card 1805");
});

test("a card that rests above the pads scrolls to the end of the page", async ({ page }) => {
    await openGallery(page, { cardCount: 45 });
    const touchscreen = await startLongPress(page, getButton(page, "Card 1"));
    const trashBox = await page.getByTestId("trash-pad").boundingBox();
    await touchscreen.dragFinger(PRIMARY_FINGER_ID, { x: 330, y: trashBox.y - 4 });
    await expect(getButton(page, "Card 45")).toBeInViewport({ ratio: 0.95 });
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
    await expectStoredPages(page).toEqual([[...getIds(buildCards(45)).slice(1), "Card 1"], []]);
});

test("a card that rests at the end of the tab strip scrolls it", async ({ page }) => {
    const otherPageNames = Array.from({ length: 9 }, (_, index) => `Page ${index + 2}`);
    await openGallery(page, { otherPageNames });
    const { y } = await getPoint(getTab(page, "Home"));
    const touchscreen = await startLongPress(page, getButton(page, "Card 1"));
    await touchscreen.dragFinger(PRIMARY_FINGER_ID, { x: 378, y });
    await expect(getTab(page, "Page 10")).toBeInViewport();
});

test("typing in a scrolled search shows the first match", async ({ page }) => {
    await openGallery(page, { cardCount: 200 });
    await tapButton(page, "Search cards");
    await getButton(page, "Card 15").waitFor();
    await page.getByTestId("card-grid").evaluate((grid) => (grid.scrollTop = 1000));
    await getButton(page, "Card 27").waitFor();

    await page.getByRole("searchbox").fill("1");

    await expect(getButton(page, "Card 1")).toBeInViewport();
});

test("scrolling the tabs reaches the last of 100 pages", async ({ page }) => {
    await openGallery(page, { otherPageNames: Array.from({ length: 99 }, (_, index) => `Page ${index + 2}`) });

    await expect(async () => {
        await page.getByTestId("page-tab").last().scrollIntoViewIfNeeded();
        await expect(getTab(page, "Page 100")).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
});
