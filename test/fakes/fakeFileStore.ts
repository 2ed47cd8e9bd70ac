import type { FileStore } from "@/services/types";

interface FakeFileStore extends FileStore {
    /** The content of the app's private files, by path. */
    files: Map<string, string>;
    /** The content of the files in the cache, by URI. */
    temporaryFiles: Map<string, string>;
}

export function createFakeFileStore(): FakeFileStore {
    const files = new Map<string, string>();
    const temporaryFiles = new Map<string, string>();

    function moveEntry(sourceFiles: Map<string, string>, source: string, toPath: string): void {
        const content = sourceFiles.get(source);
        if (content === undefined) throw new Error(`moveEntry: source "${source}" does not exist`);
        if (files.has(toPath)) throw new Error(`moveEntry: toPath "${toPath}" already exists`);
        sourceFiles.delete(source);
        files.set(toPath, content);
    }

    return {
        files,
        temporaryFiles,
        getUri: (path) => `file:///documents/${path}`,
        listFiles: async (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
        readText: async (path) => files.get(path) ?? null,
        async writeText(path, text) {
            files.set(path, text);
        },
        importFile: async (temporaryUri, path) => moveEntry(temporaryFiles, temporaryUri, path),
        moveFile: async (fromPath, toPath) => moveEntry(files, fromPath, toPath),
        async deleteFile(path) {
            files.delete(path);
        },
        async deleteTemporaryFile(temporaryUri) {
            temporaryFiles.delete(temporaryUri);
        },
        clearCaches: async () => temporaryFiles.clear(),
    };
}
