import { Mutex } from "async-mutex";
import type { Database } from "@/models/database";
import type { Settings } from "@/models/settings";
import { logRejection } from "@/services/logger";
import type { Services, StorageDirectory } from "@/services/types";
import { createDatabaseDefinition } from "./databaseDefinition";
import {
    isDraftPath,
    listStaleDraftFiles,
    moveDraftFiles,
    PENDING_DRAFT_PATH,
    readPendingDraft,
    writePendingDraft,
    type ApplyDrafts,
    type DraftCard,
} from "./draftFiles";
import { deleteFiles } from "./files";
import { createMediaFiles } from "./mediaFiles";
import { protectMedia } from "./protectedMedia";
import { listPendingFiles } from "./recoveryFiles";
import { createSettingsDefinition } from "./settingsDefinition";
import { createStoredDocument } from "./storedDocument";
import type { DocumentState } from "./types";

/** Every method that touches storage runs under one mutex, so no two of them interleave. */
export function createRepository(
    services: Services,
    databaseState: DocumentState<Database>,
    settingsState: DocumentState<Settings>,
) {
    const { keyValueStore, fileStore } = services;
    const deviceLanguage = services.getDeviceLanguage();
    const mutex = new Mutex();

    const hasFiles = async (directory: StorageDirectory) => (await fileStore.listFiles(directory)).length > 0;
    const hasMedia = () => hasFiles("media");
    const isStoreErased = async () =>
        (await keyValueStore.getItem("database")) === null && ((await hasFiles("snapshots")) || (await hasMedia()));

    const database = createStoredDocument({
        services,
        definition: createDatabaseDefinition(deviceLanguage),
        state: databaseState,
        isDataExpected: hasMedia,
    });
    const settings = createStoredDocument({
        services,
        definition: createSettingsDefinition(deviceLanguage),
        state: settingsState,
        isDataExpected: isStoreErased,
    });
    const mediaFiles = createMediaFiles(fileStore, database, databaseState);

    let needsMediaProtection = false;
    let needsMediaScan = true;
    let staleDraftPaths: string[] = [];

    function withMutex<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
        return (...args: Args) => mutex.runExclusive(() => operation(...args));
    }

    async function ensureMediaProtection(): Promise<void> {
        if (needsMediaProtection) await protectMedia(services);
        needsMediaProtection = false;
    }

    async function loadDocuments(): Promise<void> {
        await Promise.all([database.loadState(), settings.loadState()]);
        mediaFiles.trackReferencedMedia();
    }

    async function findStaleDraftFiles(): Promise<void> {
        staleDraftPaths = await listStaleDraftFiles(fileStore);
    }

    function clearPendingDraft(): Promise<void> {
        return fileStore.deleteFile(PENDING_DRAFT_PATH);
    }

    /** Idempotent. Whatever can refer to a media file is deleted before that file. */
    async function finishReset(): Promise<void> {
        await database.replaceSnapshots();
        await deleteFiles(fileStore, await listPendingFiles(fileStore, "database"));
        await deleteFiles(fileStore, await fileStore.listFiles("recovery"));
        await deleteFiles(fileStore, await fileStore.listFiles("drafts"));
        await mediaFiles.scanForOrphanedMedia();
        await fileStore.clearCaches();
        await database.completeReset();
    }

    return {
        getStatuses: () => ({ database: database.getStatus(), settings: settings.getStatus() }),

        /** Fills both states, and finishes a reset that was interrupted. Never rejects. */
        loadAtLaunch: withMutex(async () => {
            await Promise.all([loadDocuments(), logRejection("findStaleDraftFiles", findStaleDraftFiles())]);
            needsMediaProtection = database.getStoredData() === null && database.getStatus() !== "missing";
            await logRejection("protectMedia", ensureMediaProtection());
            if (database.isResetPending()) await logRejection("finishReset", finishReset());
        }),

        /** Merges what has become readable into both states. Never rejects. */
        reloadDocuments: withMutex(loadDocuments),

        saveDatabase: withMutex(async () => {
            if (!database.hasUnsavedChanges()) return;
            await ensureMediaProtection();
            await database.saveState();
            await logRejection("deleteOrphanedMedia", mediaFiles.deleteOrphanedMedia());
        }),

        saveSettings: withMutex(settings.saveState),

        /** Never rejects: the stored values are intact, and the next call tries again. */
        updateSnapshots: withMutex(async () => {
            await logRejection("updateSnapshot(settings)", settings.updateSnapshot());
            await logRejection("updateSnapshot(database)", database.updateSnapshot());
        }),

        /** Lists `media/` once per launch. With thousands of files that is slow, so call it when the app is hidden. */
        deleteAllOrphanedMedia: withMutex(async () => {
            await (needsMediaScan ? mediaFiles.scanForOrphanedMedia() : mediaFiles.deleteOrphanedMedia());
            needsMediaScan = false;
        }),

        resetDatabase: withMutex(async () => {
            await database.commitReset();
            needsMediaProtection = false;
            await finishReset();
        }),

        commitDraftFiles: withMutex(async (cards: DraftCard[], applyDrafts: ApplyDrafts) => {
            const isApplied = await moveDraftFiles(fileStore, cards, mediaFiles.reserveMediaPath, applyDrafts);
            // The pending draft refers to the old paths.
            if (isApplied) await logRejection("clearPendingDraft", clearPendingDraft());
            return isApplied;
        }),
        deleteDraftFiles: withMutex((paths: string[]) => deleteFiles(fileStore, paths.filter(isDraftPath))),
        deleteStaleDraftFiles: withMutex(() => deleteFiles(fileStore, staleDraftPaths.splice(0))),

        savePendingDraft: withMutex((draft: unknown) => writePendingDraft(fileStore, draft)),
        loadPendingDraft: withMutex(() => readPendingDraft(fileStore)),
        clearPendingDraft: withMutex(clearPendingDraft),
    };
}

export type Repository = ReturnType<typeof createRepository>;
