import { createStore, type StoreApi } from "zustand";
import { getMediaPaths, type MediaVisual } from "@/models/card";
import { hasSameItems } from "@/models/list";
import type { Settings } from "@/models/settings";
import { UserError } from "@/models/userError";
import { logFailure, logRejection } from "@/services/logger";
import type { PickedMedia } from "@/services/types";
import { isDraftPath, type ApplyDrafts, type DraftCard } from "@/storage/draftFiles";
import { createMediaImporter } from "@/storage/mediaImport";
import type { ReadStatus } from "@/storage/readDocument";
import { createRepository } from "@/storage/repository";
import { isSettingsLocked } from "./applyChange";
import { createAutosave } from "./autosave";
import type { StoreContext } from "./storeContext";

export type LoadIssue = "databaseUnreadable" | "recordsUnreadable" | "newerVersion" | "settingsUnreadable";

export interface LoadState {
    isLoaded: boolean;
    /** What the supporter must be told. The first save reads unusable copies again, so it can change this list. */
    issues: LoadIssue[];
}

export interface Persistence {
    loadStore: StoreApi<LoadState>;
    /**
     * Moves the draft files of `cards` into `media/` and calls `applyDrafts`, both under the mutex. Resolves to false,
     * with the draft files in their original paths, when a move fails or `applyDrafts` returns false.
     */
    commitDraftFiles(cards: DraftCard[], applyDrafts: ApplyDrafts): Promise<boolean>;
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

const DATABASE_ISSUES: Partial<Record<ReadStatus, LoadIssue>> = {
    unreadable: "databaseUnreadable",
    partial: "recordsUnreadable",
    newerVersion: "newerVersion",
};

const SETTINGS_ISSUES: Partial<Record<ReadStatus, LoadIssue>> = {
    unreadable: "settingsUnreadable",
    partial: "settingsUnreadable",
    newerVersion: "settingsUnreadable",
};

export function createPersistence(context: StoreContext): Persistence {
    const { services, databaseStore, settingsStore, reportError } = context;
    const loadStore = createStore<LoadState>(() => ({ isLoaded: false, issues: [] }));
    const repository = createRepository(services, databaseStore, settingsStore);
    const { scheduleSave, saveNow, flushWrites } = createAutosave(repository, reportError, updateIssues);
    let loadPromise: Promise<void> | undefined;

    function updateIssues(): void {
        const { database, settings } = repository.getStatuses();
        const issues = [DATABASE_ISSUES[database], SETTINGS_ISSUES[settings]].filter((issue) => issue !== undefined);
        if (!hasSameItems(issues, loadStore.getState().issues)) loadStore.setState({ issues });
    }

    /** Hashing can finish after the app has gone to the background, where Android pauses the autosave's timer. */
    function handleSettingsChange(next: Settings, previous: Settings): void {
        const isPasscodeChange =
            next.passcodeHash !== previous.passcodeHash || next.failedAttempts !== previous.failedAttempts;
        if (isPasscodeChange) void saveNow();
        else scheduleSave();
    }

    async function loadAndSubscribe(): Promise<void> {
        await repository.loadAtLaunch();
        databaseStore.subscribe(scheduleSave);
        settingsStore.subscribe(handleSettingsChange);
        // A first run and a recovery leave data to write, and any launch can lack a snapshot.
        scheduleSave();
        updateIssues();
        loadStore.setState({ isLoaded: true });
    }

    async function resetDatabase(): Promise<boolean> {
        if (isSettingsLocked(context)) {
            reportError(new UserError("settingsLocked"));
            return false;
        }
        try {
            await repository.resetDatabase();
            return true;
        } catch (cause) {
            logFailure("resetDatabase", cause);
            reportError(new UserError("resetFailed", { cause }));
            return false;
        } finally {
            updateIssues();
        }
    }

    return {
        loadStore,
        async commitDraftFiles(cards, applyDrafts) {
            try {
                const isApplied = await repository.commitDraftFiles(cards, applyDrafts);
                // Going to the background can end and save a recording, and Android pauses timers there.
                if (isApplied && cards.flatMap(getMediaPaths).some(isDraftPath)) void saveNow();
                return isApplied;
            } catch (cause) {
                logFailure("commitDraftFiles", cause);
                reportError(new UserError("saveFailed", { cause }));
                return false;
            }
        },
        actions: {
            ...createMediaImporter(services),
            loadData: () => (loadPromise ??= loadAndSubscribe()),
            retryLoad: () => repository.reloadDocuments().then(updateIssues),
            flushWrites,
            resetDatabase,
            discardDraftFiles: (paths) => logRejection("discardDraftFiles", repository.deleteDraftFiles(paths)),
            savePendingDraft: (draft) => logRejection("savePendingDraft", repository.savePendingDraft(draft)),
            async loadPendingDraft() {
                try {
                    return await repository.loadPendingDraft();
                } catch (error) {
                    logFailure("loadPendingDraft", error);
                    return null;
                }
            },
            clearPendingDraft: () => logRejection("clearPendingDraft", repository.clearPendingDraft()),
        },
    };
}
