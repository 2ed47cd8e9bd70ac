import { logRejection } from "@/services/logger";
import type { FileStore, StorageDirectory } from "@/services/types";

/** Writes a staging file and renames it, so `fileName`, which must not exist, is either complete or absent. */
export async function writeFileAtomically(
    fileStore: FileStore,
    directory: StorageDirectory,
    fileName: string,
    text: string,
): Promise<void> {
    const stagingPath = getStagingPath(directory);
    try {
        await fileStore.writeText(stagingPath, text);
        await fileStore.moveFile(stagingPath, `${directory}/${fileName}`);
    } catch (error) {
        // On a full disk the partial file occupies the last free space.
        await logRejection("deleteStagingFile", fileStore.deleteFile(stagingPath));
        throw error;
    }
}

export function getStagingPath(directory: StorageDirectory): string {
    return `${directory}/staging.tmp`;
}

/** Tries every path, and then rejects if a deletion failed. */
export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
    const deletions = paths.map((path) => fileStore.deleteFile(path));
    await Promise.allSettled(deletions);
    await Promise.all(deletions);
}

/** Returns the lowercase extension without its dot, or "" when `path` has none. */
export function getExtension(path: string): string {
    return /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? "";
}
