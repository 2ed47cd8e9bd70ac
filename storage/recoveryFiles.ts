import type { FileStore } from "@/services/types";
import type { DocumentCopy } from "./documentCopy";
import { writeFileAtomically } from "./files";
import type { DocumentCopies } from "./readDocument";
import type { DocumentName, StorageServices } from "./types";

/**
 * A recovery file is `recovery/<kind>-<document>-<groupId>-<index>.json`. A group holds the copies of one read, newest
 * first. Every load tries to merge a `pending` file. The app never reads an `archived` file.
 */
type RecoveryKind = "pending" | "archived";

/**
 * Keeps every copy that is not valid under `recovery/`, so that a write loses nothing.
 * Rejects when the content of the stored value or of the snapshot directory is unknown.
 */
export async function preserveUnusableCopies<Data>(
    { fileStore, crypto }: StorageServices,
    name: DocumentName,
    { storedCopy, snapshotCopies }: DocumentCopies<Data>,
): Promise<void> {
    if (storedCopy.status === "rejected" || snapshotCopies === null) {
        throw new Error(`preserveUnusableCopies: a read of document "${name}" still rejects`);
    }

    const groupId = crypto.createUuid();
    let index = 0;
    const createFileName = (kind: RecoveryKind) => `${kind}-${name}-${groupId}-${index++}.json`;

    async function preserveText(copy: DocumentCopy<Data>): Promise<void> {
        if (copy.status === "valid" || !("text" in copy)) return;
        const kind = copy.status === "newerVersion" ? "pending" : "archived";
        await writeFileAtomically(fileStore, "recovery", createFileName(kind), copy.text);
    }

    await preserveText(storedCopy);
    for (const [path, copy] of snapshotCopies) {
        if (copy.status === "rejected") await fileStore.moveFile(path, `recovery/${createFileName("pending")}`);
        else await preserveText(copy);
    }
}

/** Lists each group's newest copy first. */
export async function listPendingFiles(fileStore: FileStore, name: DocumentName): Promise<string[]> {
    const paths = await fileStore.listFiles("recovery");
    return paths.filter((path) => path.startsWith(`recovery/pending-${name}-`)).sort();
}

/** True when `path` is an older copy in the group of `newerPath`. */
export function isSupersededBy(path: string, newerPath: string): boolean {
    const groupPrefix = newerPath.slice(0, newerPath.lastIndexOf("-") + 1);
    return path.startsWith(groupPrefix) && path > newerPath;
}

export function archivePendingFile(fileStore: FileStore, path: string): Promise<void> {
    return fileStore.moveFile(path, path.replace("recovery/pending-", "recovery/archived-"));
}
