import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { openNewCard, pickFromAlbum } from "./support/cardEditor";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/launchApp";
import { readColorRows, readPicture } from "./support/pixels";
import { listStoredFiles, readStoredDatabase, readStoredFile } from "./support/storedData";

const UPRIGHT_PICTURE = { isPortrait: true, topLeft: "green", topRight: "red", bottom: "blue" };

/** Chromium cannot decode photo.heic. */
const ORIENTED_SAMPLES = ["exif-orientation-3.jpg", "exif-orientation-6.jpg", "exif-orientation-8.jpg", "photo.webp"];

const REFUSED_SAMPLES = {
    "truncated.jpg": "This file cannot be opened",
    "empty.jpg": "This file cannot be opened",
    "truncated.mp4": "This file cannot be opened",
    "movie-61s.mp4": "Choose a video up to 60 seconds",
};

test.beforeEach(async ({ page }) => {
    await launchApp(page, {
        database: buildDatabase({ cards: [buildCard("Apple")], stepSets: [buildStepSet("Morning")] }),
    });
    await openNewCard(page, "Sample");
});

/** Resolves to the stored card. */
async function saveSample(page: Page, fileName: string) {
    await pickFromAlbum(page, fileName);
    await tapButton(page, "Save");
    await expect.poll(async () => (await readStoredDatabase(page)).cards).toHaveLength(2);
    return (await readStoredDatabase(page)).cards[1];
}

async function openSampleInSteps(page: Page) {
    await page.reload();
    await tapButton(page, /^Steps/);
    await tapButton(page, "Edit steps");
    await tapButton(page, "Sample");
    await tapButton(page, "Done");
}

function pollPicture(container: Locator, selector = "img") {
    return expect.poll(() => readPicture(container.locator(selector)));
}

for (const fileName of ORIENTED_SAMPLES) {
    test(`${fileName} is upright in the grid, in Steps and in the close-up`, async ({ page }) => {
        await saveSample(page, fileName);
        await pollPicture(getButton(page, "Sample")).toMatchObject(UPRIGHT_PICTURE);

        await openSampleInSteps(page);
        await pollPicture(getButton(page, "Step 1: Sample")).toMatchObject(UPRIGHT_PICTURE);

        await tapButton(page, "Close-up");
        await pollPicture(page.getByTestId("card-viewer")).toMatchObject(UPRIGHT_PICTURE);
    });
}

test("gps-tagged.JPG is stored without EXIF data", async ({ page }) => {
    const card = await saveSample(page, "gps-tagged.JPG");
    const metadata = await sharp(await readStoredFile(page, card.visualPath)).metadata();
    expect(metadata.exif).toBeUndefined();
});

test("48-megapixel.jpg is stored at 1200 × 1600", async ({ page }) => {
    const card = await saveSample(page, "48-megapixel.jpg");
    const metadata = await sharp(await readStoredFile(page, card.visualPath)).metadata();
    expect(metadata).toMatchObject({ width: 1200, height: 1600 });
});

test("panorama.jpg is shown whole", async ({ page }) => {
    await saveSample(page, "panorama.jpg");
    const image = getButton(page, "Sample").locator("img");
    await expect.poll(async () => (await readPicture(image)).aspectRatio).toBeGreaterThan(7);
});

test("panorama.jpg has a tile of the usual size", async ({ page }) => {
    await saveSample(page, "panorama.jpg");
    const { width, height } = await getButton(page, "Apple").getByTestId("card-tile").boundingBox();
    expect(await getButton(page, "Sample").getByTestId("card-tile").boundingBox()).toMatchObject({ width, height });
});

test("transparent-outline.png shows a black ring on white", async ({ page }) => {
    async function readColorsAcrossMiddle() {
        const rows = await readColorRows(getButton(page, "Sample").locator("img"));
        return rows[Math.floor(rows.length / 2)].filter((color, index, row) => color !== row[index - 1]);
    }

    await saveSample(page, "transparent-outline.png");
    await expect.poll(readColorsAcrossMiddle).toEqual(["white", "black", "white", "black", "white"]);
});

for (const fileName of ["movie-3s.mp4", "movie-60.4s.mp4"]) {
    test(`${fileName} is accepted with a thumbnail`, async ({ page }) => {
        const card = await saveSample(page, fileName);
        const metadata = await sharp(await readStoredFile(page, card.thumbnailPath)).metadata();
        expect([card.visualType, metadata.format]).toEqual(["movie", "jpeg"]);
    });
}

test("movie-rotated.MOV is portrait on the card and in the close-up", async ({ page }) => {
    await saveSample(page, "movie-rotated.MOV");
    await pollPicture(getButton(page, "Sample")).toMatchObject({ isPortrait: true });

    await openSampleInSteps(page);
    await tapButton(page, "Close-up");
    await pollPicture(page.getByTestId("card-viewer"), "video").toMatchObject({ isPortrait: true });
});

for (const [fileName, expectedMessage] of Object.entries(REFUSED_SAMPLES)) {
    test(`${fileName} is refused, and leaves the draft intact and no media file`, async ({ page }) => {
        await pickFromAlbum(page, fileName);

        await expect(page.getByText(expectedMessage)).toBeVisible();
        await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Sample");
        expect(await listStoredFiles(page, "drafts")).toEqual(["drafts/pending.json"]);
    });
}
