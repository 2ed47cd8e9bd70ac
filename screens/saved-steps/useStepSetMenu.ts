import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "@/components/dialog/menuItem";
import { showToast } from "@/components/dialog/ToastHost";
import { useStepSetDialogs } from "@/components/dialog/useStepSetDialogs";
import { useActions } from "@/hooks/useStores";
import type { StepSet } from "@/models/stepSet";

export function useStepSetMenu(stepSet: StepSet): { menuItems: MenuItem[]; swipeActions: MenuItem[] } {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const actions = useActions();
    const { promptRenameStepSet, confirmDeleteStepSet } = useStepSetDialogs(actions);

    function duplicateStepSet(): void {
        // The copy is last in the list, where it may be out of view.
        if (actions.duplicateStepSet(stepSet.id) !== null) showToast(t("savedSteps.duplicated"));
    }

    const renameItem: MenuItem = {
        label: t("common.rename"),
        icon: "pencil-outline",
        onPress: () => promptRenameStepSet(stepSet),
    };
    const duplicateItem: MenuItem = {
        label: t("savedSteps.duplicate"),
        icon: "copy-outline",
        onPress: duplicateStepSet,
    };
    const optionsItem: MenuItem = {
        label: t("savedSteps.options.title"),
        icon: "gift-outline",
        onPress: () => navigation.navigate("StepSetOptions", { stepSetId: stepSet.id }),
    };
    const deleteItem: MenuItem = {
        label: t("common.delete"),
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => confirmDeleteStepSet(stepSet),
    };

    return { menuItems: [renameItem, duplicateItem, optionsItem, deleteItem], swipeActions: [renameItem, deleteItem] };
}
