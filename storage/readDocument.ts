import { logFailure } from "@/services/logger";
import { isUsableCopy, readCopy, type DocumentCopy } from "./documentCopy";
import { listSnapshots } from "./snapshots";
import type { DocumentDefinition, StorageServices } from "./types";

export interface DocumentCopies<Data> {
    storedCopy: DocumentCopy<Data>;
    /** The snapshots that were read, by path. Null when the directory could not be listed. */
    snapshotCopies: Map<string, DocumentCopy<Data>> | null;
    /** Includes the revisions of unusable snapshots. */
    highestRevision: number;
}

export type ReadStatus = "complete" | "partial" | "newerVersion" | "unreadable" | "missing";

function hasValidCopy<Data>(copies: DocumentCopy<Data>[], minRevision: number): boolean {
    return copies.some((copy) => copy.status === "valid" && copy.revision >= minRevision);
}

function listCopies<Data>({ storedCopy, snapshotCopies }: DocumentCopies<Data>): DocumentCopy<Data>[] {
    return [storedCopy, ...(snapshotCopies?.values() ?? [])];
}

/** Reads the stored value, and each snapshot that is newer than every valid copy read before it. Never rejects. */
export async function readCopies<Data>(
    { keyValueStore, fileStore }: StorageServices,
    definition: DocumentDefinition<Data>,
): Promise<DocumentCopies<Data>> {
    const [storedCopy, snapshots] = await Promise.all([
        readCopy(definition, () => keyValueStore.getItem(definition.name)),
        listSnapshots(fileStore, definition.name).catch((error: unknown) => logFailure("listSnapshots", error)),
    ]);
    const storedRevision = isUsableCopy(storedCopy) ? storedCopy.revision : 0;
    if (!snapshots) return { storedCopy, snapshotCopies: null, highestRevision: storedRevision };

    const snapshotCopies = new Map<string, DocumentCopy<Data>>();
    for (const { path, revision } of snapshots) {
        if (hasValidCopy([storedCopy, ...snapshotCopies.values()], revision)) break;
        snapshotCopies.set(path, await readCopy(definition, () => fileStore.readText(path)));
    }
    return { storedCopy, snapshotCopies, highestRevision: Math.max(storedRevision, snapshots[0]?.revision ?? 0) };
}

export function getReadStatus<Data>(documentCopies: DocumentCopies<Data>): ReadStatus {
    const copies = listCopies(documentCopies);
    if (copies.some((copy) => copy.status === "newerVersion")) return "newerVersion";

    const revisions = copies.filter(isUsableCopy).map((copy) => copy.revision);
    if (revisions.length > 0) return hasValidCopy(copies, Math.max(...revisions)) ? "complete" : "partial";

    const isMissing = documentCopies.snapshotCopies !== null && copies.every((copy) => copy.status === "missing");
    return isMissing ? "missing" : "unreadable";
}

export interface RevisionData<Data> {
    revision: number;
    data: Data;
}

/**
 * Returns the usable copy with the highest revision, with its invalid parts taken from the older copies.
 * `previous` is the result of an earlier read, and is returned when no copy is at least as new.
 */
export function selectNewestData<Data>(
    definition: DocumentDefinition<Data>,
    documentCopies: DocumentCopies<Data>,
    previous: RevisionData<Data> | null,
): RevisionData<Data> | null {
    const oldestFirst = listCopies(documentCopies)
        .filter(isUsableCopy)
        .filter((copy) => copy.revision >= (previous?.revision ?? 0))
        .sort((left, right) => left.revision - right.revision);

    let newest = previous;
    for (const { status, revision, rawData, data } of oldestFirst) {
        const completed = status === "partial" && newest ? definition.validateData(rawData, newest.data) : null;
        newest = { revision, data: completed?.data ?? data };
    }
    return newest;
}
