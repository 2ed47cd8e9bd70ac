import type { Page } from "@playwright/test";
import { FILE_URL_PREFIX } from "@/dev/services/fileStore";
import type { Database } from "@/models/database";
import type { StorageDirectory } from "@/services/types";

/** The autosave writes shortly after a change, so use it with `expect.poll`. */
export async function readStoredDatabase(page: Page): Promise<Database | undefined> {
    return page.evaluate(() => JSON.parse(localStorage.getItem("database") ?? "{}").data);
}

export async function listStoredFiles(page: Page, directory: StorageDirectory): Promise<string[]> {
    const urls = await page.evaluate(async (cacheName) => {
        const requests = await (await caches.open(cacheName)).keys();
        return requests.map((request) => request.url);
    }, directory);
    return urls.map((url) => new URL(url).pathname.slice(FILE_URL_PREFIX.length));
}

export async function readStoredFile(page: Page, path: string): Promise<Buffer> {
    const bytes = await page.evaluate(async (url) => {
        const response = await fetch(url);
        return Array.from(new Uint8Array(await response.arrayBuffer()));
    }, FILE_URL_PREFIX + path);
    return Buffer.from(bytes);
}
