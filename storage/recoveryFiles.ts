import type { FileStore } from "@/services/types";
import type { DocumentCopy } from "./documentCopy";
import { writeFileAtomically } from "./files";
import type { DocumentCopies } from "./readDocument";
import type { DocumentName, StorageServices } from "./types";

/** Every load tries to merge a `pending` file. The app never reads an `archived` file. */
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

    const createFileName = (kind: RecoveryKind) => `${kind}-${name}-${crypto.createUuid()}.json`;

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

export async function listPendingFiles(fileStore: FileStore, name: DocumentName): Promise<string[]> {
    const paths = await fileStore.listFiles("recovery");
    return paths.filter((path) => path.startsWith(`recovery/pending-${name}-`));
}

export function archivePendingFile(fileStore: FileStore, path: string): Promise<void> {
    return fileStore.moveFile(path, path.replace("recovery/pending-", "recovery/archived-"));
}
