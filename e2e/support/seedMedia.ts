import type { Page } from "@playwright/test";
import { FILE_URL_PREFIX } from "@/dev/services/fileStore";
import { readMediaFixture } from "./mediaFiles";

const SEED_FILES = [
    { extension: ".jpg", fileName: "gps-tagged.JPG" },
    { extension: ".png", fileName: "transparent-outline.png" },
    { extension: ".mp4", fileName: "movie-3s.mp4" },
    { extension: ".mov", fileName: "movie-rotated.MOV" },
    { extension: ".m4a", fileName: "voice-1s.wav" },
];

/** Writes a small file of the matching type to each of `mediaPaths` in the preview's file store. */
export async function seedMedia(page: Page, mediaPaths: string[]) {
    for (const { extension, fileName } of SEED_FILES) {
        const urls = mediaPaths
            .filter((path) => path.endsWith(extension))
            .map((path) => FILE_URL_PREFIX + encodeURI(path));
        const { mimeType, buffer } = readMediaFixture(fileName);
        const dataUrl = `data:${mimeType};base64,${buffer.toString("base64")}`;
        await page.evaluate(writeCacheEntries, { urls, dataUrl });
    }
}

/** Runs in the page. */
async function writeCacheEntries({ urls, dataUrl }: { urls: string[]; dataUrl: string }) {
    const cache = await caches.open("media");
    const blob = await (await fetch(dataUrl)).blob();
    await Promise.all(urls.map((url) => cache.put(url, new Response(blob))));
}
