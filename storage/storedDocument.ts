import { logRejection } from "@/services/logger";
import { serializeDocument } from "./documentCopy";
import { createDocumentLoader } from "./documentLoader";
import type { DocumentCopies, RevisionData } from "./readDocument";
import { preserveUnusableCopies } from "./recoveryFiles";
import { deleteOlderSnapshot, deleteSnapshotsBefore, listSnapshots, writeSnapshot } from "./snapshots";
import type { DocumentOptions } from "./types";

/** Synchronizes `state`, one stored value and its snapshots. The caller holds the mutex during every call. */
export function createStoredDocument<Data>(options: DocumentOptions<Data>) {
    const { services, definition, state } = options;
    const { keyValueStore, fileStore } = services;
    const { name } = definition;
    const loader = createDocumentLoader(options);

    let highestRevision = 0;
    let isResetPending = false;
    /** False while a write could destroy data that is neither in `state` nor under `recovery/`. */
    let canOverwrite = false;
    /** The content of the stored value. Null when that is unusable, outdated, or unknown after a failed write. */
    let stored: RevisionData<Data> | null = null;
    /** While `state` holds this object, there is nothing to write. */
    let cleanData: Data | null = state.getState();

    const hasUnsavedChanges = () => state.getState() !== cleanData;

    async function readDocument(): Promise<DocumentCopies<Data>> {
        const { copies, data } = await loader.readIntoState();
        const { storedCopy, snapshotCopies } = copies;
        highestRevision = Math.max(highestRevision, copies.highestRevision);

        if (storedCopy.status === "valid" && snapshotCopies?.size === 0) {
            stored = { revision: storedCopy.revision, data };
            isResetPending = storedCopy.isResetPending;
            canOverwrite = true;
        }

        // A first run and data from a snapshot are written at once. The fallback data waits for a change by the user.
        const isDataIntact = loader.getStatus() === "missing" || loader.getStatus() === "complete";
        cleanData = storedCopy.status === "missing" && isDataIntact ? null : data;
        return copies;
    }

    async function writeStoredValue(data: Data, willResetBePending: boolean): Promise<void> {
        // A write that rejects can still reach the disk.
        highestRevision += 1;
        stored = null;
        cleanData = null;

        const next = { revision: highestRevision, data };
        await keyValueStore.setItem(name, serializeDocument({ ...next, isResetPending: willResetBePending }));
        stored = next;
        cleanData = data;
        isResetPending = willResetBePending;
    }

    async function updateSnapshot(): Promise<void> {
        if (!stored) return;
        const [newestSnapshot] = await listSnapshots(fileStore, name);
        if (newestSnapshot?.revision === stored.revision) return;
        await writeSnapshot(fileStore, name, stored.revision, serializeDocument({ ...stored, isResetPending: false }));
    }

    return {
        getStatus: loader.getStatus,
        getStoredData: () => stored?.data ?? null,
        isResetPending: () => isResetPending,
        hasUnsavedChanges,
        updateSnapshot,

        /** Fills `state`. A later call merges what has become readable since. Never rejects. */
        async loadState(): Promise<void> {
            if (!canOverwrite) await readDocument();
            if (!isResetPending) await logRejection("mergePendingFiles", loader.mergePendingFiles());
        },

        async saveState(): Promise<void> {
            if (!hasUnsavedChanges()) return;
            if (!canOverwrite) await preserveUnusableCopies(services, name, await readDocument());
            canOverwrite = true;

            const wasStoredValueValid = stored !== null;
            try {
                await writeStoredValue(state.getState(), isResetPending);
            } catch (error) {
                // On a full disk this frees the space for the retry, without which no card could be deleted.
                if (wasStoredValueValid) await logRejection("deleteSnapshot", deleteOlderSnapshot(fileStore, name));
                throw error;
            }
            await logRejection("archiveMergedFiles", loader.archiveMergedFiles());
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

            canOverwrite = true;
            loader.clearRecoveryState();
            state.setState(data, true);
        },

        async completeReset(): Promise<void> {
            await writeStoredValue(state.getState(), false);
        },
    };
}

export type StoredDocument<Data> = ReturnType<typeof createStoredDocument<Data>>;
