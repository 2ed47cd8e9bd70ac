import { logFailure } from "@/services/logger";
import { isUsableCopy, readCopy } from "./documentCopy";
import {
    getReadStatus,
    readCopies,
    selectNewestData,
    type DocumentCopies,
    type ReadStatus,
    type RevisionData,
} from "./readDocument";
import { archivePendingFile, isSupersededBy, listPendingFiles } from "./recoveryFiles";
import type { DocumentOptions } from "./types";

/** Reads a document into `state`. Every read after the first merges, so it keeps the user's changes. */
export function createDocumentLoader<Data>({ services, definition, state, isDataExpected }: DocumentOptions<Data>) {
    const { fileStore } = services;

    let status: ReadStatus = "unreadable";
    /** The newest data that a read returned. */
    let newest: RevisionData<Data> | null = null;
    /** The data that the changes in `state` started from. Null before the first read. */
    let baseData: Data | null = null;
    /** Pending recovery files that `state` includes. */
    const mergedPaths = new Set<string>();

    async function isFirstRun(): Promise<boolean> {
        try {
            return !(await isDataExpected());
        } catch (error) {
            logFailure("isDataExpected", error);
            return false;
        }
    }

    /** A read that finds nothing does not revoke the result of an earlier read. */
    async function getNextStatus(readStatus: ReadStatus): Promise<ReadStatus> {
        if (readStatus === "unreadable") return status;
        if (readStatus === "missing") return status === "unreadable" && (await isFirstRun()) ? "missing" : status;
        return readStatus;
    }

    function rebaseState(data: Data): void {
        if (data === baseData) return;
        const current = state.getState();
        state.setState(baseData && current !== baseData ? definition.mergeData(current, data, baseData) : data, true);
        baseData = data;
    }

    return {
        getStatus: () => status,

        /** Resolves to the copies and to their data, which excludes the user's changes. Never rejects. */
        async readIntoState(): Promise<{ copies: DocumentCopies<Data>; data: Data }> {
            const copies = await readCopies(services, definition);
            status = await getNextStatus(getReadStatus(copies));
            newest = selectNewestData(definition, copies, newest);
            if (status === "missing") newest ??= { revision: 0, data: definition.createFirstRunData() };

            const data = newest?.data ?? baseData ?? definition.createFallbackData();
            rebaseState(data);
            return { copies, data };
        },

        async mergePendingFiles(): Promise<void> {
            const paths = await listPendingFiles(fileStore, definition.name);
            for (const path of paths) {
                if (mergedPaths.has(path)) continue;
                const copy = await readCopy(definition, () => fileStore.readText(path));
                if (!isUsableCopy(copy)) continue;

                const fallbackData = definition.createFallbackData();
                state.setState(definition.mergeData(state.getState(), copy.data, fallbackData), true);
                status = copy.status === "valid" ? "complete" : "partial";

                const olderPaths = status === "complete" ? paths.filter((other) => isSupersededBy(other, path)) : [];
                for (const mergedPath of [...olderPaths, path]) mergedPaths.add(mergedPath);
            }
        },

        /** Call it after `state` was written. */
        async archiveMergedFiles(): Promise<void> {
            for (const path of mergedPaths) {
                await archivePendingFile(fileStore, path);
                mergedPaths.delete(path);
            }
        },

        /** Call it after a reset, which leaves nothing to recover. */
        clearRecoveryState(): void {
            status = "complete";
            mergedPaths.clear();
        },
    };
}
