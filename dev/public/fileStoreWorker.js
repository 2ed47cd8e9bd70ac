// Serves the preview's file store from Cache Storage, so that every stored file has a stable URL.

const FILE_URL_PREFIX = `${self.location.origin}/files/`;

async function createFileResponse(request) {
    const response = await self.caches.match(request.url);
    // An empty body fails to decode, as a missing file does on a phone. A 404 would also log a console error.
    if (!response) return new Response("");

    const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get("Range") ?? "");
    if (!range) return response;

    const blob = await response.blob();
    const firstByte = Number(range[1]);
    const body = blob.slice(firstByte, range[2] ? Number(range[2]) + 1 : blob.size, blob.type);
    return new Response(body, {
        status: 206,
        headers: { "Content-Range": `bytes ${firstByte}-${firstByte + body.size - 1}/${blob.size}` },
    });
}

self.addEventListener("install", () => self.skipWaiting());

// A page sends a message when it is uncontrolled: on its first load and after a hard reload.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
    if (event.request.url.startsWith(FILE_URL_PREFIX)) event.respondWith(createFileResponse(event.request));
});
