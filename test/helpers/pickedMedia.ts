import { isDraftPath, PENDING_DRAFT_PATH } from "@/storage/draftFiles";
import { createTemporaryFile } from "@/test/fakes/fakeServices";

/** Adds a temporary file and returns it as the picker would. */
export function createPickedMedia({ fileStore }, { extension = "jpg", content = "picked", ...overrides } = {}) {
    const temporaryUri = createTemporaryFile(fileStore, extension, content);
    return { type: "photo", temporaryUri, fileName: null, mimeType: null, durationMs: null, ...overrides };
}

/** The content of the file is `fileName`. */
export function createPickedPhoto(services, fileName = "photo.jpg") {
    return createPickedMedia(services, { content: fileName, fileName, mimeType: "image/jpeg" });
}

export function createPickedMovie(services, durationMs = 3000) {
    const file = { extension: "mp4", content: "movie.mp4", fileName: "movie.mp4", mimeType: "video/mp4" };
    return createPickedMedia(services, { ...file, type: "movie", durationMs });
}

/** Makes the next call of `mock` wait, and returns the function that lets it run. */
export function deferNextCall(mock) {
    const implementation = mock.getMockImplementation();
    let resumeCall;
    const resumption = new Promise((resolve) => (resumeCall = resolve));
    mock.mockImplementationOnce((...args) => resumption.then(() => implementation(...args)));
    return resumeCall;
}

export function getDraftFileContents(services) {
    return [...services.fileStore.files]
        .filter(([path]) => isDraftPath(path) && path !== PENDING_DRAFT_PATH)
        .map(([, content]) => content);
}
