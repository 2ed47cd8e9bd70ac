import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DraftStorage } from "@/hooks/useDraftStorage";
import { useMediaPicker, type PickerRequest } from "@/hooks/useMediaPicker";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useSetting, useStores } from "@/hooks/useStores";
import type { Recorder } from "@/hooks/useVoiceRecorder";
import { getBundledImagePath, getCardName, type MediaVisual } from "@/models/card";
import { fillEmptyNames, type VisualSource } from "@/models/cardForm";
import type { CatalogImage } from "@/models/imageCatalog";
import { getVisualPaths, TEXT_VISUAL } from "@/models/visual";
import type { CardEditorParams, CardForm } from "./useCardForm";

interface VisualFieldOptions {
    form: CardForm;
    params: CardEditorParams;
    recorder: Recorder;
    draftStorage: DraftStorage;
}

export function useVisualField({ form, params, recorder, draftStorage }: VisualFieldOptions) {
    const { recoveredValues } = params;
    const { actions, reportError } = useStores();
    const cardLanguage = useSetting("cardLanguage");
    const pickMedia = useMediaPicker(draftStorage.storeDraft);
    const [isImporting, setIsImporting] = useState(false);
    const lastSelectedImage = useRef<CatalogImage>(null);

    function replaceVisual(source: VisualSource, visual: MediaVisual): void {
        const previousPaths = getVisualPaths(form.getValues("visual"));
        form.setValue("visualSource", source, { shouldDirty: true });
        form.setValue("visual", visual, { shouldDirty: true });
        void actions.discardDraftFiles(previousPaths);
    }

    const importMedia = useSinglePress(async (source: VisualSource, request: PickerRequest) => {
        // The busy state includes the picker, because iOS converts a movie before it returns the result.
        setIsImporting(true);
        try {
            await recorder.stopRecording();
            const [media] = await pickMedia(request);
            if (!media) return;
            const visual = await actions.importVisual(media);
            draftStorage.registerDraftFiles(getVisualPaths(visual));
            replaceVisual(source, visual);
        } catch (error) {
            reportError(error);
        } finally {
            setIsImporting(false);
        }
    });

    const importPendingMedia = useEffectEvent(() => importMedia("camera", (picker) => picker.getPendingMedia()));

    useEffect(() => {
        if (recoveredValues) void importPendingMedia();
    }, [recoveredValues]);

    /** The text starts as the card's name. */
    function selectText(): void {
        const values = form.getValues();
        if (values.visualSource === "text") return;
        if (values.visualSource === "none" || values.text === "")
            form.setValue("text", getCardName(values, cardLanguage));
        form.clearErrors("text");
        replaceVisual("text", TEXT_VISUAL);
    }

    function selectImage(image: CatalogImage): void {
        const names = fillEmptyNames(
            form.getValues("nameByLang"),
            image.nameByLang,
            lastSelectedImage.current?.nameByLang,
        );
        lastSelectedImage.current = image;
        form.setValue("nameByLang", names, { shouldDirty: true, shouldValidate: true });
        replaceVisual("imageLibrary", {
            visualType: "photo",
            visualPath: getBundledImagePath(image.id),
            thumbnailPath: null,
        });
    }

    return { isImporting, importMedia, selectText, selectImage };
}
