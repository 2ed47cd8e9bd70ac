import { UserError } from "@/models/userError";
import { logFailure, logRejection } from "@/services/logger";
import type { Repository } from "@/storage/repository";

/** Lets the frame that shows a change render before the change is serialized. */
export const SAVE_DELAY_MS = 50;

/** File writes block the JS thread, so snapshots wait for a pause in editing. */
export const SNAPSHOT_DELAY_MS = 2000;

/** Decides when the repository writes. A write takes the newest state, and does nothing when that is stored. */
export function createAutosave(repository: Repository, reportError: (error: unknown) => void, onSaved: () => void) {
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
    let isSaving = false;
    let isSaveRequested = false;

    async function saveDocuments(): Promise<void> {
        const results = await Promise.allSettled([repository.saveSettings(), repository.saveDatabase()]);
        onSaved();
        const failure = results.find((result) => result.status === "rejected");
        if (!failure) return;

        const cause: unknown = failure.reason;
        logFailure("saveDocuments", cause);
        reportError(cause instanceof UserError ? cause : new UserError("saveFailed", { cause }));
    }

    async function updateFiles(): Promise<void> {
        await logRejection("deleteStaleDraftFiles", repository.deleteStaleDraftFiles());
        await repository.updateSnapshots();
    }

    function cancelTimers(): void {
        clearTimeout(saveTimer);
        clearTimeout(snapshotTimer);
        saveTimer = undefined;
    }

    /** Changes made during the write are saved together in one more write. */
    async function saveNow(): Promise<void> {
        isSaveRequested = true;
        if (isSaving) return;

        cancelTimers();
        isSaving = true;
        do {
            isSaveRequested = false;
            await saveDocuments();
        } while (isSaveRequested);
        isSaving = false;
        snapshotTimer = setTimeout(updateFiles, SNAPSHOT_DELAY_MS);
    }

    function scheduleSave(): void {
        if (isSaving) isSaveRequested = true;
        else saveTimer ??= setTimeout(saveNow, SAVE_DELAY_MS);
    }

    async function flushWrites(): Promise<void> {
        cancelTimers();
        await saveDocuments();
        await updateFiles();
        await logRejection("deleteAllOrphanedMedia", repository.deleteAllOrphanedMedia());
    }

    return { scheduleSave, saveNow, flushWrites };
}
