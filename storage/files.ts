import type { FileStore, StorageDirectory } from "@/services/types";

/** Writes a staging file and renames it, so `fileName`, which must not exist, is either complete or absent. */
export async function writeFileAtomically(
    fileStore: FileStore,
    directory: StorageDirectory,
    fileName: string,
    text: string,
): Promise<void> {
    const stagingPath = getStagingPath(directory);
    await fileStore.writeText(stagingPath, text);
    await fileStore.moveFile(stagingPath, `${directory}/${fileName}`);
}

export function getStagingPath(directory: StorageDirectory): string {
    return `${directory}/staging.tmp`;
}

export async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
    for (const path of paths) await fileStore.deleteFile(path);
}

/** Returns the lowercase extension without its dot, or "" when `path` has none. */
export function getExtension(path: string): string {
    return /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? "";
}
