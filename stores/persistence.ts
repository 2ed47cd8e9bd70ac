import type { StoreApi } from "zustand";
import type { CardContent, MediaVisual } from "@/models/card";
import type { PickedMedia } from "@/services/types";
import type { StoreContext } from "./storeContext";

export type LoadIssue = "databaseUnreadable" | "recordsUnreadable" | "newerVersion" | "settingsUnreadable";

export interface LoadState {
    isLoaded: boolean;
    /** What the supporter must be told about the latest load. */
    issues: LoadIssue[];
}

/** Replaces the draft paths in `content` with the paths of the moved files. */
export type ResolvePaths = <Content extends CardContent>(content: Content) => Content;

export interface Persistence {
    loadStore: StoreApi<LoadState>;
    /**
     * Moves the draft files of `cards` into `media/` and calls `applyDrafts`, both under the mutex. Resolves to false,
     * with the draft files in their original paths, when a move fails or `applyDrafts` returns false.
     */
    commitDraftFiles(
        cards: (CardContent & { id: string })[],
        applyDrafts: (resolvePaths: ResolvePaths) => boolean,
    ): Promise<boolean>;
    actions: {
        /** Fills the stores and starts the autosave. It never rejects. */
        loadData(): Promise<void>;
        /** Reads unusable copies again and updates `issues`, keeping changes made since the load. */
        retryLoad(): Promise<void>;
        /** Writes pending changes and snapshots. It reports a failure and never rejects. */
        flushWrites(): Promise<void>;
        /** Resolves to false, after reporting the reason, when Settings is locked or the reset fails. */
        resetDatabase(): Promise<boolean>;
        /** Validates `media` and stores it as draft files. Rejects with a UserError, leaving no file. */
        importVisual(media: PickedMedia): Promise<MediaVisual>;
        /** Stores a recording as a draft file and resolves to its path. Rejects with a UserError. */
        importVoice(temporaryUri: string): Promise<string>;
        /** Deletes those of `paths` that are draft files. It never rejects. */
        discardDraftFiles(paths: string[]): Promise<void>;
        /** Keeps JSON-serializable `draft` and all draft files for the next launch. It never rejects. */
        savePendingDraft(draft: unknown): Promise<void>;
        /** Resolves to the unvalidated value of `savePendingDraft`, or to null. It never rejects. */
        loadPendingDraft(): Promise<unknown>;
        clearPendingDraft(): Promise<void>;
    };
}

export declare function createPersistence(context: StoreContext): Persistence;
