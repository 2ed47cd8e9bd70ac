import { buildCards, buildDatabase, buildMovieCard, buildStepSet, getIds } from "@/test/helpers/builders";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { getPlayCalls } from "./support/playCalls";
import { createTouchscreen, doubleTap, getPoint, longPress, swipeTarget, tapTarget } from "./support/touch";
import { waitUntilTouchable } from "./support/touchscreen";

const SWIPE_RIGHT = { dx: 140 };

async function openSteps(page, cards, settings = {}) {
    await launchApp(page, {
        database: buildDatabase({ cards, stepSets: [buildStepSet("Wash", getIds(cards))] }),
        settings,
    });
    await tapTarget(page, page.getByRole("button", { name: /^Steps/ }));
    await page.getByRole("button", { name: "Close-up" }).waitFor();
    await waitUntilTouchable(page);
}

function getStep(page, number) {
    return page.getByRole("button", { name: new RegExp(`^Step ${number}[:,]`) });
}

/** Waits until the list has scrolled the step into view and stopped. */
async function waitForStep(page, number) {
    await expect(getStep(page, number)).toBeInViewport({ ratio: 0.99 });
    await getStep(page, number).scrollIntoViewIfNeeded();
}

async function completeStep(page, number) {
    await waitForStep(page, number);
    await swipeTarget(page, getStep(page, number), SWIPE_RIGHT);
    await page.getByRole("button", { name: `Step ${number}:` }).waitFor({ state: "detached" });
}

test.describe("check 5: run through the set", () => {
    test.beforeEach(async ({ page }) => {
        await openSteps(page, buildCards(3));
        await tapTarget(page, getStep(page, 1));
        await completeStep(page, 1);
    });

    test("a swipe moves from card 1 to card 2", async ({ page }) => {
        await expect(getStep(page, 1).getByTestId("step-tile")).toHaveCSS("opacity", "0.4");
        await expect(getStep(page, 2).getByTestId("tile-border")).toHaveCSS("border-top-width", "5px");
        await expect(page.getByText("2 / 3")).toBeVisible();
    });

    test("each card speaks once", async ({ page }) => {
        await expect
            .poll(() => getPlayCalls(page))
            .toMatchObject([{ path: "media/Card 1-3.m4a" }, { path: "media/Card 2-3.m4a" }]);
    });

    test("the third swipe shows All done", async ({ page }) => {
        await completeStep(page, 2);
        await completeStep(page, 3);
        await expect(page.getByRole("heading", { name: "All done" })).toBeVisible();
    });
});

test.describe("check 6: close up a movie", () => {
    test.beforeEach(async ({ page }) => {
        await openSteps(page, [buildMovieCard("Rub")]);
        await longPress(page, getStep(page, 1));
    });

    test("the movie plays after the finger lifts", async ({ page }) => {
        const video = page.getByTestId("card-viewer").locator("video");
        await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(1);
    });

    test("a tap closes the close-up", async ({ page }) => {
        await tapTarget(page, page.getByTestId("card-viewer"));
        await expect(page.getByTestId("card-viewer")).toBeHidden();
    });
});

test("lifting the finger after the shortest long press keeps the close-up open", async ({ page }) => {
    await openSteps(page, [buildMovieCard("Rub")], { longPressDurationMs: 300 });
    await longPress(page, getStep(page, 1), 450);
    await expect(page.getByTestId("card-viewer").locator("video")).toHaveJSProperty("ended", true);
});

test("a slanted swipe completes the step", async ({ page }) => {
    await openSteps(page, buildCards(8));
    await swipeTarget(page, getStep(page, 1), { dx: 130, dy: 100 });
    await expect(page.getByText("2 / 8")).toBeVisible();
});

test("a vertical swipe on a card scrolls the list", async ({ page }) => {
    await openSteps(page, buildCards(8));
    await swipeTarget(page, getStep(page, 2), { dy: -360 });
    await expect(getStep(page, 1)).not.toBeInViewport();
});

test("two fingers swiping two steps complete only the focused one", async ({ page }) => {
    await openSteps(page, buildCards(8));
    const firstPoint = await getPoint(getStep(page, 1));
    const secondPoint = await getPoint(getStep(page, 2));
    const touchscreen = await createTouchscreen(page);

    await touchscreen.pressFinger(0, firstPoint);
    await touchscreen.dragFinger(0, { ...firstPoint, x: firstPoint.x + SWIPE_RIGHT.dx });
    await touchscreen.pressFinger(1, secondPoint);
    await touchscreen.dragFinger(1, { ...secondPoint, x: secondPoint.x + SWIPE_RIGHT.dx });
    await touchscreen.releaseFinger(0);
    await page.getByText("2 / 8").waitFor();
    await touchscreen.releaseFinger(1);
    await tapTarget(page, page.getByRole("button", { name: "Go back" }));

    await expect(page.getByText("1 / 8")).toBeVisible();
});

test("focusing another step moves no card", async ({ page }) => {
    await openSteps(page, buildCards(8));
    const expectedBox = await getStep(page, 2).boundingBox();
    await tapTarget(page, await getPoint(getStep(page, 2)));
    await getStep(page, 2).getByTestId("tile-border").waitFor();
    expect(await getStep(page, 2).boundingBox()).toEqual(expectedBox);
});

test("rotation keeps the focused step in view", async ({ page }) => {
    await openSteps(page, buildCards(50));
    await completeStep(page, 1);
    await completeStep(page, 2);
    await completeStep(page, 3);
    await waitForStep(page, 4);
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole("button", { name: "Now: Card 4" }).waitFor();
    await expect(getStep(page, 4)).toBeInViewport({ ratio: 0.99 });
});

test("a swipe on the large card shows the next step", async ({ page }) => {
    await openSteps(page, buildCards(3), { stepsLayout: "oneStep" });
    await swipeTarget(page, page.getByRole("button", { name: "Now: Card 1" }), SWIPE_RIGHT);
    await expect(page.getByRole("button", { name: "Now: Card 2" })).toBeVisible();
});

test("a double tap on Back to steps does not press the tab underneath", async ({ page }) => {
    await openSteps(page, buildCards(3));
    await completeStep(page, 1);
    await tapTarget(page, page.getByRole("button", { name: "Say" }));
    await doubleTap(page, page.getByRole("button", { name: "Back to steps" }));
    await expect(page.getByText("2 / 3")).toBeVisible();
});

test("a double tap on Restart leaves the first step focused", async ({ page }) => {
    await openSteps(page, buildCards(2));
    await completeStep(page, 1);
    await completeStep(page, 2);
    await doubleTap(page, page.getByRole("button", { name: "Restart" }));
    await waitUntilTouchable(page);
    await expect(getStep(page, 1).getByTestId("tile-border")).toBeVisible();
});
