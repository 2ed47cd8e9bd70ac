import { StackActions, useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useDatabase, useActions, useSetting } from "@/hooks/useStores";
import type { Recorder } from "@/hooks/useVoiceRecorder";
import { createCardContent, getFirstSelectedPageId, type CardFormValues } from "@/models/cardForm";
import type { CardEditorParams, CardForm } from "./useCardForm";

/** Returns the handler of Save. The editor stays open, with its draft, unless the card is saved. */
export function useSaveCard(form: CardForm, { cardId, appendToStepSetId }: CardEditorParams, recorder: Recorder) {
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { saveCard, openGalleryPage } = useActions();
    const pages = useDatabase((database) => database.pages);
    const cardLanguage = useSetting("cardLanguage");

    async function saveValues(values: CardFormValues): Promise<void> {
        Keyboard.dismiss();
        const content = createCardContent(values, cardLanguage);
        const isSaved = await saveCard({ cardId: cardId ?? null, content, pageIds: values.pageIds, appendToStepSetId });
        if (!isSaved) return;
        if (cardId !== undefined || appendToStepSetId !== undefined) return closeScreen();

        openGalleryPage(getFirstSelectedPageId(pages, values.pageIds));
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Gallery" }));
    }

    return useSinglePress(async () => {
        const isRecordingKept = await recorder.stopRecording();
        if (isRecordingKept) await form.handleSubmit(saveValues)();
    });
}
