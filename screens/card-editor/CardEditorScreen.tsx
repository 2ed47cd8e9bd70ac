import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DraftHeader } from "@/components/draft/DraftHeader";
import { DraftScrollView } from "@/components/draft/DraftScrollView";
import { useCloseWhenLocked } from "@/components/draft/useCloseWhenLocked";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { useCooldown } from "@/hooks/useCooldown";
import { useDraftStorage } from "@/hooks/useDraftStorage";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import type { CatalogImage } from "@/models/imageCatalog";
import { CardPreview } from "./CardPreview";
import { DeleteCardButton } from "./DeleteCardButton";
import { ImageLibrary } from "./ImageLibrary";
import { NameFields } from "./NameFields";
import { PagesField } from "./PagesField";
import { TimerField } from "./TimerField";
import { useCardForm, type CardEditorParams } from "./useCardForm";
import { useSaveCard } from "./useSaveCard";
import { useVisualField } from "./useVisualField";
import { useVoiceField } from "./useVoiceField";
import { VisualField } from "./VisualField";
import { VoiceField } from "./VoiceField";

export function CardEditorScreen({ route }: { route: { params?: CardEditorParams } }) {
    // A second tap during the transition replaces `route.params`, and Save would overwrite that card with this form.
    const [params] = useState(route.params ?? {});
    const { cardId, appendToStepSetId } = params;
    const { t } = useTranslation();
    const isWideLayout = useIsWideLayout();
    const [isImageLibraryOpen, setIsImageLibraryOpen] = useState(false);
    const { isInCooldown, startCooldown } = useCooldown();

    const form = useCardForm(params);
    const { isDirty, isSubmitting } = form.formState;
    const draftStorage = useDraftStorage(form, (values) => ({ type: "card", cardId, appendToStepSetId, values }));
    const voiceField = useVoiceField(form, draftStorage.registerDraftFiles);
    const { recorder } = voiceField;
    const visualField = useVisualField({ form, params, recorder, draftStorage });
    const saveCard = useSaveCard(form, params, recorder);
    useCloseWhenLocked("cardEditLock");

    const { isImporting } = visualField;
    const hasChanges = isDirty || isImporting || recorder.status !== "idle" || params.recoveredValues !== undefined;

    function openImageLibrary(): void {
        void recorder.stopRecording();
        setIsImageLibraryOpen(true);
    }

    function closeImageLibrary(): void {
        startCooldown();
        setIsImageLibraryOpen(false);
    }

    function selectImage(image: CatalogImage): void {
        visualField.selectImage(image);
        closeImageLibrary();
    }

    // The library replaces the fields, so the uncontrolled name inputs mount again with the names that it filled in.
    if (isImageLibraryOpen) return <ImageLibrary onSelect={selectImage} onClose={closeImageLibrary} />;

    return (
        <Screen insetEdges={["bottom"]}>
            <DraftHeader
                title={t(cardId ? "cardEditor.editTitle" : "cardEditor.createTitle")}
                hasChanges={hasChanges}
                canCancel={!isSubmitting && !isInCooldown}
                canSave={!isSubmitting && !isImporting}
                onSave={saveCard}
            />
            <DeferredContent>
                <DraftScrollView isDisabled={isSubmitting || isInCooldown}>
                    <View className={`gap-3 ${isWideLayout ? "flex-row" : ""}`}>
                        <CardPreview control={form.control} isImporting={isImporting} />
                        <View className={`gap-4 ${isWideLayout ? "flex-1" : ""}`}>
                            <VisualField
                                control={form.control}
                                isDisabled={isImporting}
                                onPickerRequest={visualField.importMedia}
                                onTextSelect={visualField.selectText}
                                onImageLibraryOpen={openImageLibrary}
                            />
                            <NameFields control={form.control} onFocusRequest={form.setFocus} />
                            <VoiceField control={form.control} isDisabled={isImporting} {...voiceField} />
                            <PagesField control={form.control} />
                            <TimerField control={form.control} />
                            {cardId !== undefined && <DeleteCardButton cardId={cardId} />}
                        </View>
                    </View>
                </DraftScrollView>
            </DeferredContent>
        </Screen>
    );
}
