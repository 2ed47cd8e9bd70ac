import type { Services } from "@/services/types";

export type StorageServices = Pick<Services, "keyValueStore" | "fileStore" | "crypto">;

/** The key of the stored value, and the prefix of the document's files. */
export type DocumentName = "database" | "settings";

/** The rules that differ between the two documents. */
export interface DocumentDefinition<Data> {
    name: DocumentName;
    createFirstRunData(): Data;
    /** Creates the data to show when no copy is usable. */
    createFallbackData(): Data;
    /** Replaces the invalid parts of `rawData` from `olderData`. Returns null when `rawData` has the wrong shape. */
    validateData(rawData: unknown, olderData: Data | null): { data: Data; isComplete: boolean } | null;
    /** Applies the changes from `base` to `current` on top of `recovered`. */
    mergeData(current: Data, recovered: Data, base: Data): Data;
}

/** The in-memory state of a document. A zustand store satisfies it. */
export interface DocumentState<Data> {
    getState(): Data;
    setState(data: Data, replace: true): void;
}

export interface DocumentOptions<Data> {
    services: StorageServices;
    definition: DocumentDefinition<Data>;
    state: DocumentState<Data>;
    /** Distinguishes lost data from a first run when the document has no copy. */
    isDataExpected(): Promise<boolean>;
}
