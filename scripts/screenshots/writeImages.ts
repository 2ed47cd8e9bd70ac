// Playwright's runner starts the preview server and the browser, so each image is written by one `test`.
import fs from "node:fs";
import path from "node:path";
import { test } from "@playwright/test";
import sharp, { type Sharp } from "sharp";
import { LANGUAGES, type Language } from "@/models/language";
import { HELP_PAGE_PATHS } from "../expo/helpPage";
import { captureScreen } from "./captureScreen";
import { composeStrip } from "./composeStrip";

const README_STATE_NAMES = ["steps-list", "steps-one-step-timer", "edit-mode", "talk", "edit-card"];
const HELP_IMAGE_MAX_SIZE = 1266;
const HELP_ICON_SIZE = 192;
const WEBP_OPTIONS = { quality: 82, effort: 6, smartSubsample: true };

/** A help page selects its screenshots by using a state's name as the file name of an image. */
function listHelpStateNames(language: Language): string[] {
    const html = fs.readFileSync(HELP_PAGE_PATHS[language], "utf8");
    const imagePaths = new Set(html.match(new RegExp(`images/${language}/[\\w-]+\\.webp`, "g")));
    return Array.from(imagePaths, (imagePath) => path.basename(imagePath, ".webp"));
}

async function writeWebp(image: Sharp, outputPath: string): Promise<void> {
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    await image.webp(WEBP_OPTIONS).toFile(outputPath);
}

for (const language of LANGUAGES) {
    for (const stateName of listHelpStateNames(language)) {
        test(`help: ${language}/${stateName}`, async ({ browser }) => {
            const screenshot = await captureScreen(browser, stateName, language);
            const image = sharp(screenshot).resize(HELP_IMAGE_MAX_SIZE, HELP_IMAGE_MAX_SIZE, { fit: "inside" });
            await writeWebp(image, `help/images/${language}/${stateName}.webp`);
        });
    }
}

test("help: icon", async () => {
    await writeWebp(sharp("assets/generated/identity/icon.png").resize(HELP_ICON_SIZE), "help/images/icon.webp");
});

test("README: strip", async ({ browser }) => {
    const screenshots: Buffer[] = [];
    for (const stateName of README_STATE_NAMES) screenshots.push(await captureScreen(browser, stateName, "en"));
    await writeWebp(await composeStrip(screenshots), "docs/images/screens.webp");
});
