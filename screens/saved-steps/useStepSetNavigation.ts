import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useActions } from "@/hooks/useStores";

export function useStepSetNavigation() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const actions = useActions();

    function showStepSet(stepSetId: string): void {
        actions.openStepSet(stepSetId);
        navigation.dispatch(StackActions.popTo("Steps"));
    }

    const showNewStepSet = useSinglePress(() => {
        const stepSetId = actions.addStepSet(t("savedSteps.untitledName"));
        if (stepSetId !== null) showStepSet(stepSetId);
    });

    return { showStepSet, showNewStepSet };
}
