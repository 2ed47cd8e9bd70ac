import type { FileStore } from "@/services/types";

/** public/fileStoreWorker.js answers requests below this path. */
export const FILE_URL_PREFIX = "/files/";

/** Resolves once the service worker that serves the stored files controls this page. */
export async function startFileStoreWorker(): Promise<void> {
    const { serviceWorker } = navigator;
    if (serviceWorker.controller) return;

    const controllerChange = new Promise((resolve) => serviceWorker.addEventListener("controllerchange", resolve));
    await serviceWorker.register("/fileStoreWorker.js");
    const registration = await serviceWorker.ready;
    registration.active?.postMessage("claim");
    await controllerChange;
}

function getUri(path: string): string {
    return location.origin + FILE_URL_PREFIX + encodeURI(path);
}

/** Each directory is a cache of the same name, so listing one does not visit the files of another. */
function openParentCache(path: string): Promise<Cache> {
    return caches.open(path.slice(0, path.indexOf("/")));
}

async function writeFile(path: string, content: Blob | string): Promise<void> {
    const cache = await openParentCache(path);
    await cache.put(getUri(path), new Response(content));
}

async function deleteFile(path: string): Promise<void> {
    const cache = await openParentCache(path);
    await cache.delete(getUri(path));
}

export const fileStore: FileStore = {
    getUri,
    deleteFile,
    writeText: writeFile,

    async listFiles(directory) {
        const cache = await caches.open(directory);
        const requests = await cache.keys();
        return requests.map((request) => decodeURI(request.url.slice(getUri("").length)));
    },

    async readText(path) {
        const response = await caches.match(getUri(path));
        return response ? response.text() : null;
    },

    async importFile(temporaryUri, path) {
        const response = await fetch(temporaryUri);
        await writeFile(path, await response.blob());
        URL.revokeObjectURL(temporaryUri);
    },

    async moveFile(fromPath, toPath) {
        const response = await caches.match(getUri(fromPath));
        if (!response) throw new Error(`moveFile: fromPath ${fromPath} does not exist`);
        await writeFile(toPath, await response.blob());
        await deleteFile(fromPath);
    },

    deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),

    // Temporary files are object URLs, which the browser frees with the page.
    clearCaches: async () => {},
};
