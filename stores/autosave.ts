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
        logFailure("saveDocuments", failure.reason);
        reportError(new UserError("saveFailed", { cause: failure.reason }));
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

    async function runScheduledSave(): Promise<void> {
        cancelTimers();
        isSaveRequested = false;
        isSaving = true;
        await saveDocuments();
        isSaving = false;

        if (isSaveRequested) scheduleSave();
        else snapshotTimer = setTimeout(updateFiles, SNAPSHOT_DELAY_MS);
    }

    function scheduleSave(): void {
        isSaveRequested = true;
        if (!isSaving) saveTimer ??= setTimeout(runScheduledSave, SAVE_DELAY_MS);
    }

    async function flushWrites(): Promise<void> {
        cancelTimers();
        await saveDocuments();
        await updateFiles();
        await logRejection("deleteAllOrphanedMedia", repository.deleteAllOrphanedMedia());
    }

    return { scheduleSave, flushWrites };
}
