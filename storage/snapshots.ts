import type { FileStore } from "@/services/types";
import { deleteFiles, getStagingPath, writeFileAtomically } from "./files";
import type { DocumentName } from "./types";

export interface Snapshot {
    path: string;
    revision: number;
}

/** Lists the newest first. The file name holds the revision, so a load can skip a snapshot without reading it. */
export async function listSnapshots(fileStore: FileStore, name: DocumentName): Promise<Snapshot[]> {
    const pattern = new RegExp(`^snapshots/${name}-(\\d+)\\.json$`);
    const paths = await fileStore.listFiles("snapshots");
    return paths
        .map((path) => ({ path, revision: Number(pattern.exec(path)?.[1]) }))
        .filter(({ revision }) => !Number.isNaN(revision))
        .sort((left, right) => right.revision - left.revision);
}

/** Keeps only the newest snapshot. */
export async function deleteOlderSnapshot(fileStore: FileStore, name: DocumentName): Promise<void> {
    const [newestSnapshot] = await listSnapshots(fileStore, name);
    if (newestSnapshot) await deleteSnapshotsBefore(fileStore, name, newestSnapshot.revision);
}

/** Replaces the older of the two snapshots. */
export async function writeSnapshot(
    fileStore: FileStore,
    name: DocumentName,
    revision: number,
    text: string,
): Promise<void> {
    await deleteOlderSnapshot(fileStore, name);
    await writeFileAtomically(fileStore, "snapshots", `${name}-${revision}.json`, text);
}

/** Also deletes the staging file of an interrupted write, which can hold old data. */
export async function deleteSnapshotsBefore(fileStore: FileStore, name: DocumentName, revision: number): Promise<void> {
    const snapshots = await listSnapshots(fileStore, name);
    const olderPaths = snapshots.filter((snapshot) => snapshot.revision < revision).map(({ path }) => path);
    await deleteFiles(fileStore, [...olderPaths, getStagingPath("snapshots")]);
}
