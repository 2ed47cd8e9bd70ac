import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { FileStore } from "../types";

export const PICKER_DIRECTORY_NAME = "ImagePicker";

/** expo-audio records into "ExpoAudio" on iOS and into "Audio" on Android. */
const CACHE_DIRECTORY_NAMES = [PICKER_DIRECTORY_NAME, "ImageManipulator", "ExpoAudio", "Audio"];

function getFile(path: string): File {
    return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
    file.parentDirectory.create({ idempotent: true });
}

async function moveToPath(source: File, path: string): Promise<void> {
    const destination = getFile(path);
    createParentDirectory(destination);
    await source.move(destination);
}

export function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

/** Read once, because `getUri` runs for every rendered tile and each `File` is a native object. */
const documentDirectoryUri = Paths.document.uri;

export const fileStore: FileStore = {
    getUri: (path) => documentDirectoryUri + encodeURI(path),

    async listFiles(directoryName) {
        // list() would construct a native object for each of several thousand files.
        const fileNames = new Directory(Paths.document, directoryName).info().files ?? [];
        return fileNames.map((fileName) => `${directoryName}/${fileName}`);
    },

    async readText(path) {
        const file = getFile(path);
        return file.exists ? file.text() : null;
    },

    async writeText(path, text) {
        const file = getFile(path);
        createParentDirectory(file);
        file.write(text);
    },

    importFile: async (temporaryUri, path) => moveToPath(new File(temporaryUri), path),

    moveFile: async (fromPath, toPath) => moveToPath(getFile(fromPath), toPath),

    deleteFile: async (path) => deleteIfExists(getFile(path)),

    async deleteTemporaryFile(temporaryUri) {
        if (temporaryUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(temporaryUri));
    },

    async clearCaches() {
        CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
};
