import { useTranslation } from "react-i18next";
import { MAX_STEP_SET_NAME_LENGTH } from "@/constants/limits";
import type { StepSet } from "@/models/stepSet";
import type { Stores } from "@/stores/createStores";
import { useDialogs } from "./DialogProvider";

type StepSetActions = Pick<Stores["actions"], "addStepSet" | "renameStepSet" | "deleteStepSet">;

/** `actions` decides which lock applies: the save view passes the stores' `actions`, and Settings `managerActions`. */
export function useStepSetDialogs(actions: StepSetActions) {
    const { t } = useTranslation();
    const { showConfirmation, showNamePrompt } = useDialogs();

    function promptAddStepSet(): void {
        showNamePrompt({
            title: t("savedSteps.addTitle"),
            confirmLabel: t("common.add"),
            maxLength: MAX_STEP_SET_NAME_LENGTH,
            onSubmit: actions.addStepSet,
        });
    }

    function promptRenameStepSet(stepSet: StepSet): void {
        showNamePrompt({
            title: t("savedSteps.renameTitle"),
            confirmLabel: t("common.save"),
            initialName: stepSet.name,
            maxLength: MAX_STEP_SET_NAME_LENGTH,
            onSubmit: (name) => actions.renameStepSet(stepSet.id, name),
        });
    }

    function confirmDeleteStepSet(stepSet: StepSet): void {
        showConfirmation({
            title: t("savedSteps.deleteTitle", { name: stepSet.name }),
            message: t("savedSteps.deleteMessage"),
            confirmLabel: t("common.delete"),
            isDestructive: true,
            onConfirm: () => actions.deleteStepSet(stepSet.id),
        });
    }

    return { promptAddStepSet, promptRenameStepSet, confirmDeleteStepSet };
}
