import type { Page } from "@playwright/test";
import { buildCards, buildDatabase, buildStepSet, getIds } from "@/test/helpers/builders";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { getPoint, longPressDrag, PRIMARY_FINGER_ID, startLongPress, swipeTarget, tapTarget } from "./support/touch";

function getSteps(page: Page) {
    return page.getByTestId("step-canvas").getByText(/^Card /);
}

async function openEditMode(page: Page, stepCount = 3) {
    const cards = buildCards(40);
    const stepSets = [buildStepSet("Morning", getIds(cards.slice(0, stepCount)))];
    await launchApp(page, { database: buildDatabase({ cards, stepSets }) });
    await tapTarget(page, getButton(page, /^Steps/));
    await tapTarget(page, getButton(page, "Edit steps"));
}

async function dragWithoutLongPress(page: Page, source, target) {
    const from = await getPoint(source);
    const to = await getPoint(target);
    await swipeTarget(page, from, { dx: to.x - from.x, dy: to.y - from.y });
}

test("check 4: three cards dragged into a new set show 1 / 3", async ({ page }) => {
    await launchApp(page, { database: buildDatabase({ cards: buildCards(40) }) });
    await tapTarget(page, getButton(page, /^Steps/));
    await tapTarget(page, getButton(page, "New"));
    await tapTarget(page, getButton(page, "Edit steps"));

    await dragWithoutLongPress(page, getButton(page, "Card 1"), page.getByTestId("step-canvas"));
    await dragWithoutLongPress(page, getButton(page, "Card 4"), page.getByTestId("step-canvas"));
    await dragWithoutLongPress(page, getButton(page, "Card 6"), page.getByTestId("step-canvas"));
    await tapTarget(page, getButton(page, "Done"));

    await expect(page.getByText("1 / 3")).toBeVisible();
});

test("a held card is inserted at the drop position", async ({ page }) => {
    await openEditMode(page);
    await longPressDrag(page, getButton(page, "Card 7"), getButton(page, "Step 2: Card 2"));
    await expect(getSteps(page)).toHaveText(["Card 1", "Card 7", "Card 2", "Card 3"]);
});

test("a card that a mouse drags is inserted once", async ({ page }) => {
    await openEditMode(page);
    await getButton(page, "Card 7").dragTo(getButton(page, "Step 2: Card 2"), { steps: 20, force: true });
    await expect(getSteps(page)).toHaveText(["Card 1", "Card 7", "Card 2", "Card 3"]);
});

test("a card is picked up from a scrolled list", async ({ page }) => {
    await openEditMode(page, 0);
    await longPressDrag(page, getButton(page, "Card 15"), page.getByTestId("step-canvas"));
    await expect(getSteps(page)).toHaveText(["Card 15"]);
});

test("a swipe along the card list scrolls it", async ({ page }) => {
    await openEditMode(page);
    await swipeTarget(page, getButton(page, "Card 4"), { dx: -250 });
    await expect(getButton(page, "Card 1")).not.toBeInViewport();
});

test("the handle reorders a scrollable canvas without a hold", async ({ page }) => {
    await openEditMode(page, 8);
    await dragWithoutLongPress(page, page.getByTestId("drag-handle").nth(2), page.getByTestId("drag-handle").first());
    await expect(getButton(page, "Step 1: Card 3")).toBeVisible();
});

test("a held step is reordered from anywhere on its row", async ({ page }) => {
    await openEditMode(page);
    await longPressDrag(page, getButton(page, "Step 1: Card 1"), getButton(page, "Step 3: Card 3"));
    await expect(getSteps(page)).toHaveText(["Card 2", "Card 3", "Card 1"]);
});

test("a vertical swipe on a step scrolls the canvas", async ({ page }) => {
    await openEditMode(page, 12);
    await swipeTarget(page, getButton(page, "Step 4: Card 4"), { dy: -180 });
    await expect(getButton(page, /^Step 1:/)).not.toBeInViewport();
});

test("a step that rests below the canvas scrolls it to the end", async ({ page }) => {
    await openEditMode(page, 30);
    const touchscreen = await startLongPress(page, getButton(page, "Step 1: Card 1"));
    await touchscreen.dragFinger(PRIMARY_FINGER_ID, page.getByRole("tab", { name: "My cards" }));
    await expect(page.getByText("Drag a card here, or tap it")).toBeInViewport();
    await touchscreen.releaseFinger(PRIMARY_FINGER_ID);
    await expect(getButton(page, "Step 30: Card 1")).toBeVisible();
});

test("a swipe to the left removes a step, also from its handle", async ({ page }) => {
    await openEditMode(page);
    await swipeTarget(page, page.getByTestId("drag-handle").nth(1), { dx: -150 });
    await expect(getSteps(page)).toHaveText(["Card 1", "Card 3"]);
});

test.describe("side by side", () => {
    test.use({ viewport: { width: 1180, height: 820 } });

    test("a card that is pulled sideways is inserted without a hold", async ({ page }) => {
        await openEditMode(page);
        await dragWithoutLongPress(page, getButton(page, "Card 8"), getButton(page, "Step 2: Card 2"));
        await expect(getSteps(page)).toHaveText(["Card 1", "Card 8", "Card 2", "Card 3"]);
    });
});
