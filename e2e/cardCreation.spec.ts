import type { Page } from "@playwright/test";
import { buildCard, buildDatabase, buildPage } from "@/test/helpers/builders";
import { openNewCard, recordVoice } from "./support/cardEditor";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { getPlayCalls } from "./support/playCalls";
import { doubleTap, tapTarget } from "./support/touch";

const database = buildDatabase({
    cards: [buildCard("Apple"), buildCard("Soap")],
    pages: [buildPage("Kitchen", ["Apple"]), buildPage("Bathroom", ["Soap"])],
});

test.describe("check 2: create a text card", () => {
    test("shows the card last on the checked page", async ({ page }) => {
        await launchApp(page, { database });
        await openNewCard(page, "Wash hands");
        await tapTarget(page, page.getByRole("checkbox", { name: "Kitchen" }));
        await tapTarget(page, page.getByRole("checkbox", { name: "Bathroom" }));
        await tapButton(page, "Text");
        await page.getByRole("textbox", { name: "Card text" }).fill("Rub");

        await tapButton(page, "Save");

        await expect(getButton(page, /^(Soap|Wash hands)$/)).toHaveText([/Soap/, /Rub.*Wash hands/]);
    });
});

test.describe("check 3: record a voice", () => {
    async function saveRecordedVoice(page: Page, soundOn: boolean) {
        await launchApp(page, { database, settings: { soundOn } });
        await tapButton(page, "Gallery");
        await doubleTap(page, getButton(page, "Apple"));
        await recordVoice(page, 5);
        await tapButton(page, "Save");
    }

    test("plays the voice when the card is tapped in Gallery", async ({ page }) => {
        await saveRecordedVoice(page, true);
        await tapButton(page, "Apple");
        await expect
            .poll(() => getPlayCalls(page))
            .toMatchObject([{ path: expect.stringMatching(/^media\/Apple-\d+\.m4a$/) }]);
    });

    test("plays nothing with sound off", async ({ page }) => {
        await saveRecordedVoice(page, false);
        await tapButton(page, "Apple");
        expect(await getPlayCalls(page)).toEqual([]);
    });
});

test("a double tap on Save creates one card", async ({ page }) => {
    await launchApp(page, { database });
    await openNewCard(page, "Milk");
    await doubleTap(page, getButton(page, "Save"));
    await expect(page.getByLabel("Milk", { exact: true })).toHaveCount(1);
});

test("the draft returns when the app ends while the album is open", async ({ page }) => {
    await launchApp(page, { database });
    await openNewCard(page, "Milk");
    await Promise.all([page.waitForEvent("filechooser"), tapButton(page, "Album")]);

    await page.reload();

    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Milk");
});
