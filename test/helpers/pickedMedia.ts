import { isDraftPath, PENDING_DRAFT_PATH } from "@/storage/draftFiles";
import { createTemporaryFile } from "@/test/fakes/fakeServices";

/** Adds a temporary file, whose content is `fileName`, and returns it as the picker would. */
export function createPickedPhoto(services, fileName = "photo.jpg") {
    const temporaryUri = createTemporaryFile(services.fileStore, "jpg", fileName);
    return { type: "photo", temporaryUri, fileName, mimeType: "image/jpeg", durationMs: null };
}

export function createPickedMovie(services, durationMs = 3000) {
    const temporaryUri = createTemporaryFile(services.fileStore, "mp4", "movie.mp4");
    return { type: "movie", temporaryUri, fileName: "movie.mp4", mimeType: "video/mp4", durationMs };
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
