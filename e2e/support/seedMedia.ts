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

interface SeedFile {
    paths: string[];
    mimeType: string;
    buffer: Buffer;
}

/** Writes the content of each file to all of its `paths` in the preview's file store. */
export async function seedFiles(page: Page, files: SeedFile[]) {
    const entries = files.map(({ paths, mimeType, buffer }) => ({
        urls: paths.map((path) => FILE_URL_PREFIX + encodeURI(path)),
        mimeType,
        base64: buffer.toString("base64"),
    }));
    await page.evaluate(writeCacheEntries, entries);
}

/** Writes a small file of the matching type to each of `mediaPaths`. */
export async function seedMedia(page: Page, mediaPaths: string[]) {
    const files = SEED_FILES.map(({ extension, fileName }) => ({
        ...readMediaFixture(fileName),
        paths: mediaPaths.filter((path) => path.endsWith(extension)),
    }));
    await seedFiles(page, files);
}

/** Runs in the page. */
async function writeCacheEntries(entries: { urls: string[]; mimeType: string; base64: string }[]) {
    const cache = await caches.open("media");
    const writes = entries.flatMap(({ urls, mimeType, base64 }) => {
        const blob = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type: mimeType });
        return urls.map((url) => cache.put(url, new Response(blob)));
    });
    await Promise.all(writes);
}
