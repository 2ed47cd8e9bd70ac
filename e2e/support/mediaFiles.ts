import fs from "node:fs";
import path from "node:path";
import type { Locator, Page } from "@playwright/test";
import { tapTarget } from "./touch";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures/media");

const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
    ".jpg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
    ".heic": "image/heic",
    ".mp4": "video/mp4",
    ".mov": "video/quicktime",
    ".wav": "audio/wav",
};

export function readMediaFixture(fileName: string) {
    return {
        name: fileName,
        mimeType: MIME_TYPE_BY_EXTENSION[path.extname(fileName).toLowerCase()] ?? "application/octet-stream",
        buffer: fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName)),
    };
}

/** Taps `button` and answers the file chooser that it opens with files from test/fixtures/media/. */
export async function chooseMediaFiles(page: Page, button: Locator, ...fileNames: string[]) {
    const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), tapTarget(page, button)]);
    await fileChooser.setFiles(fileNames.map(readMediaFixture));
}
