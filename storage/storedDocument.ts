import { logFailure, logRejection } from "@/services/logger";
import { isUsableCopy, readCopy, serializeDocument, type Envelope } from "./documentCopy";
import { getReadStatus, readCopies, selectNewestData, type ReadStatus, type RevisionData } from "./readDocument";
import { archivePendingFile, listPendingFiles, preserveUnusableCopies } from "./recoveryFiles";
import { deleteSnapshotsBefore, listSnapshots, writeSnapshot } from "./snapshots";
import type { DocumentDefinition, DocumentState, StorageServices } from "./types";

/**
 * Keeps `state`, one stored value and its snapshots in step. The caller holds the mutex during every call.
 * When no copy exists, `isDataExpected` distinguishes lost data from a first run.
 */
export function createStoredDocument<Data>(
    services: StorageServices,
    definition: DocumentDefinition<Data>,
    state: DocumentState<Data>,
    isDataExpected: () => Promise<boolean>,
) {
    const { keyValueStore, fileStore } = services;
    const { name } = definition;

    let status: ReadStatus = "missing";
    let highestRevision = 0;
    /** The content of the stored value. Null while a write could overwrite data that `state` lacks. */
    let stored: Envelope<Data> | null = null;
    /** The newest data that a read returned. */
    let loaded: RevisionData<Data> | null = null;
    /** The data that the changes in `state` started from. Null before the first read. */
    let baseData: Data | null = null;
    /** While `state` holds this object, there is nothing to write. */
    let cleanData: Data | null = state.getState();
    /** Pending recovery files that `state` includes. The next write archives them. */
    const mergedPaths = new Set<string>();

    async function isDataLost(): Promise<boolean> {
        try {
            return await isDataExpected();
        } catch (error) {
            logFailure("isDataExpected", error);
            return true;
        }
    }

    async function readIntoState() {
        const copies = await readCopies(services, definition);
        const readStatus = getReadStatus(copies);
        status = readStatus === "missing" && (await isDataLost()) ? "unreadable" : readStatus;
        highestRevision = Math.max(highestRevision, copies.highestRevision);
        loaded = selectNewestData(definition, copies, loaded);

        const data = loaded?.data ?? createDefaultData();
        const hasChanges = baseData !== null && state.getState() !== baseData;
        state.setState(baseData && hasChanges ? definition.mergeData(state.getState(), data, baseData) : data, true);
        baseData = data;

        const { storedCopy, snapshotCopies } = copies;
        if (storedCopy.status === "valid" && snapshotCopies?.size === 0) {
            stored = { revision: storedCopy.revision, isResetPending: storedCopy.isResetPending, data };
        }
        // Only a change by the user replaces an unusable document. An absent one is written without a change.
        const needsWrite = storedCopy.status === "missing" && (status === "missing" || status === "complete");
        cleanData = needsWrite ? null : data;
        return copies;
    }

    function createDefaultData(): Data {
        if (status === "missing") return definition.createFirstRunData();
        return baseData ?? definition.createFallbackData();
    }

    async function mergePendingFiles(): Promise<void> {
        const paths = await listPendingFiles(fileStore, name);
        for (const path of paths.filter((pendingPath) => !mergedPaths.has(pendingPath))) {
            const copy = await readCopy(definition, () => fileStore.readText(path));
            if (!isUsableCopy(copy)) continue;
            state.setState(definition.mergeData(state.getState(), copy.data, definition.createFallbackData()), true);
            mergedPaths.add(path);
            status = copy.status === "valid" ? "complete" : "partial";
        }
    }

    async function writeStoredValue(data: Data, isResetPending: boolean): Promise<void> {
        // A rejected write can still reach the disk, so its revision is not used again.
        highestRevision += 1;
        const envelope = { revision: highestRevision, isResetPending, data };
        await keyValueStore.setItem(name, serializeDocument(envelope));
        stored = envelope;
        cleanData = data;
    }

    async function updateSnapshot(): Promise<void> {
        if (!stored) return;
        const [newestSnapshot] = await listSnapshots(fileStore, name);
        if (newestSnapshot?.revision === stored.revision) return;
        await writeSnapshot(fileStore, name, stored.revision, serializeDocument(stored));
    }

    const isResetPending = () => stored?.isResetPending ?? false;
    const hasUnsavedChanges = () => state.getState() !== cleanData;

    return {
        getStatus: () => status,
        getStoredData: () => stored?.data ?? null,
        isResetPending,
        hasUnsavedChanges,
        updateSnapshot,

        /** Fills `state`. A later call merges what has become readable since. Never rejects. */
        async load(): Promise<void> {
            if (!stored) await readIntoState();
            if (!isResetPending()) await logRejection("mergePendingFiles", mergePendingFiles());
        },

        async save(): Promise<void> {
            if (!hasUnsavedChanges()) return;
            if (!stored) await preserveUnusableCopies(services, name, await readIntoState());
            await writeStoredValue(state.getState(), isResetPending());

            for (const path of mergedPaths) {
                await archivePendingFile(fileStore, path);
                mergedPaths.delete(path);
            }
        },

        /** Leaves no snapshot that is older than the stored value, also when a full disk prevents a new one. */
        async replaceSnapshots(): Promise<void> {
            if (!stored) return;
            await logRejection("updateSnapshot", updateSnapshot());
            await deleteSnapshotsBefore(fileStore, name, stored.revision);
        },

        /** Replaces the stored value, readable or not, and `state` with the first-run data. */
        async commitReset(): Promise<void> {
            const [newestSnapshot] = await listSnapshots(fileStore, name);
            highestRevision = Math.max(highestRevision, newestSnapshot?.revision ?? 0);
            const data = definition.createFirstRunData();
            await writeStoredValue(data, true);
            state.setState(data, true);
            status = "complete";
            mergedPaths.clear();
        },

        async completeReset(): Promise<void> {
            if (stored) await writeStoredValue(stored.data, false);
        },
    };
}

export type StoredDocument<Data> = ReturnType<typeof createStoredDocument<Data>>;
