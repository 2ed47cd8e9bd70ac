import { useEffect, useEffectEvent, useRef, useState } from "react";
import { MAX_STEP_COUNT } from "@/constants/limits";
import type { DraftStorage } from "@/hooks/useDraftStorage";
import { useMediaPicker, type PickerRequest } from "@/hooks/useMediaPicker";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useStores } from "@/hooks/useStores";
import type { MediaVisual } from "@/models/card";
import type { ManualFormValues } from "@/models/manualForm";
import { UserError, type UserErrorCode } from "@/models/userError";
import { getVisualPaths } from "@/models/visual";
import { logFailure, logRejection } from "@/services/logger";
import type { PickedMedia } from "@/services/types";

/** iOS returns a photo while the camera is still closing, and cannot present another until it has closed. */
export const CAMERA_REOPEN_DELAY_MS = 700;

export interface ImportProgress {
    fileNumber: number;
    fileCount: number;
}

export interface RefusedFile {
    fileNumber: number;
    fileName: string | null;
    errorCode: UserErrorCode;
}

interface StepImportOptions {
    draftStorage: DraftStorage;
    /** Imports the result of the pick that the previous launch started. */
    isRecovered: boolean;
    getValues: () => ManualFormValues;
    onVisualImported: (visual: MediaVisual) => void;
}

/** Imports picked files in order. A refused file or a cancellation keeps the files that are already imported. */
export function useStepImport({ draftStorage, isRecovered, getValues, onVisualImported }: StepImportOptions) {
    const { services, actions, reportError } = useStores();
    const pickMedia = useMediaPicker(draftStorage.storeDraft);
    const [isBusy, setIsBusy] = useState(false);
    const [progress, setProgress] = useState<ImportProgress | null>(null);
    const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);
    const isCancelled = useRef(false);

    function getRemainingCapacity(): number {
        return MAX_STEP_COUNT - getValues().steps.length;
    }

    async function importFile(media: PickedMedia, fileNumber: number): Promise<void> {
        try {
            const visual = await actions.importVisual(media);
            draftStorage.registerDraftFiles(getVisualPaths(visual));
            onVisualImported(visual);
        } catch (error) {
            logFailure("importVisual", error);
            const errorCode = error instanceof UserError ? error.code : "unreadableMedia";
            setRefusedFiles((files) => [...files, { fileNumber, fileName: media.fileName, errorCode }]);
        }
    }

    /** Resolves to false when nothing was picked. */
    async function pickAndImport(request: PickerRequest): Promise<boolean> {
        const files = await pickMedia(request);
        for (const [index, media] of files.entries()) {
            if (isCancelled.current || getRemainingCapacity() <= 0) {
                await logRejection("deleteTemporaryFile", services.fileStore.deleteTemporaryFile(media.temporaryUri));
            } else {
                setProgress({ fileNumber: index + 1, fileCount: files.length });
                await importFile(media, index + 1);
            }
        }
        setProgress(null);
        return files.length > 0;
    }

    async function capturePhotos(): Promise<void> {
        while (!isCancelled.current) {
            const isCaptured = await pickAndImport((picker) => picker.captureWithCamera("photo"));
            if (!isCaptured || getRemainingCapacity() <= 0) return;
            await new Promise((resolve) => setTimeout(resolve, CAMERA_REOPEN_DELAY_MS));
        }
    }

    const runImport = useSinglePress(async (importTask: () => Promise<unknown>) => {
        if (getRemainingCapacity() <= 0) return reportError(new UserError("stepLimit"));

        isCancelled.current = false;
        setRefusedFiles([]);
        setIsBusy(true);
        await importTask();
        setIsBusy(false);
    });

    function cancelImport(): void {
        isCancelled.current = true;
    }

    const importPendingMedia = useEffectEvent(() =>
        runImport(() => pickAndImport((picker) => picker.getPendingMedia())),
    );

    useEffect(() => {
        if (isRecovered) void importPendingMedia();
        return cancelImport;
    }, [isRecovered]);

    return {
        isBusy,
        progress,
        refusedFiles,
        cancelImport,
        clearRefusedFiles: () => setRefusedFiles([]),
        pickFromAlbum: () => runImport(() => pickAndImport((picker) => picker.pickFromAlbum(getRemainingCapacity()))),
        capturePhotos: () => runImport(capturePhotos),
        captureMovie: () => runImport(() => pickAndImport((picker) => picker.captureWithCamera("movie"))),
    };
}

export type StepImport = ReturnType<typeof useStepImport>;
