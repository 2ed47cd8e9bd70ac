import { logRejection } from "@/services/logger";
import type { FileStore, StorageDirectory } from "@/services/types";

export const DELETION_BATCH_SIZE = 50;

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
    const deletions: Promise<void>[] = [];
    for (let index = 0; index < paths.length; index += DELETION_BATCH_SIZE) {
        // A deletion blocks the JS thread, so this yields between batches. Android would pause a timer in the background.
        if (index > 0) await new Promise((resolve) => requestIdleCallback(resolve));
        const batch = paths.slice(index, index + DELETION_BATCH_SIZE).map((path) => fileStore.deleteFile(path));
        deletions.push(...batch);
        await Promise.allSettled(batch);
    }
    await Promise.all(deletions);
}

/** Returns the lowercase extension without its dot, or "" when `path` has none. */
export function getExtension(path: string): string {
    return /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? "";
}
