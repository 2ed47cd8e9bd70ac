import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { useStepSetDialogs } from "@/components/dialog/useStepSetDialogs";
import { EmptyState } from "@/components/layout/EmptyState";
import { useDatabase, useStores } from "@/hooks/useStores";
import { ListManager } from "./ListManager";

export function StepSetManagerScreen() {
    const { t } = useTranslation();
    const { managerActions } = useStores();
    const stepSets = useDatabase((database) => database.stepSets);
    const { promptAddStepSet, promptRenameStepSet, confirmDeleteStepSet } = useStepSetDialogs(managerActions);

    return (
        <ListManager
            title={t("settings.stepNames")}
            items={stepSets}
            emptyState={
                <EmptyState
                    icon="footsteps-outline"
                    title={t("savedSteps.emptyTitle")}
                    message={t("settings.noStepNamesMessage")}
                >
                    <Button label={t("savedSteps.addTitle")} icon="add" onPress={promptAddStepSet} />
                </EmptyState>
            }
            onAdd={promptAddStepSet}
            onRename={promptRenameStepSet}
            onMove={managerActions.moveStepSet}
            onDelete={confirmDeleteStepSet}
        />
    );
}
