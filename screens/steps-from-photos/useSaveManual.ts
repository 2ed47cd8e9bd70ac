import { StackActions, useNavigation } from "@react-navigation/native";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useActions, useSetting } from "@/hooks/useStores";
import { createStepContents, type ManualFormValues } from "@/models/manualForm";
import { isBlank } from "@/models/name";
import type { RecordVoicesOfferParams } from "@/screens/record-voices/RecordVoicesOffer";

/** Returns the handler of Save, which opens the new step set in Steps. A refused save keeps the draft. */
export function useSaveManual(form: UseFormReturn<ManualFormValues>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { saveManual, openStepSet } = useActions();
    const cardLanguage = useSetting("cardLanguage");

    async function saveValues({ name, steps }: ManualFormValues): Promise<void> {
        Keyboard.dismiss();
        const contents = createStepContents(steps, cardLanguage, (stepNumber, language) =>
            t("stepsFromPhotos.defaultStepName", { stepNumber, lng: language }),
        );
        const stepSetId = await saveManual(isBlank(name) ? t("savedSteps.untitledName") : name, contents);
        if (stepSetId === null) return;

        openStepSet(stepSetId);
        const params: RecordVoicesOfferParams = { createdStepSetId: stepSetId };
        navigation.dispatch(
            StackActions.popTo("Tabs", { screen: "TopTab", params: { screen: "Steps", params, pop: true } }),
        );
    }

    return useSinglePress(() => form.handleSubmit(saveValues)());
}
