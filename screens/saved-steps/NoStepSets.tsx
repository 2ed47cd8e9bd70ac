import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { useSetting } from "@/hooks/useStores";
import { useStepSetNavigation } from "./useStepSetNavigation";

export function NoStepSets() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLocked = useSetting("stepsEditLock");
    const { showNewStepSet } = useStepSetNavigation();

    return (
        <EmptyState
            icon="footsteps-outline"
            title={t("savedSteps.emptyTitle")}
            message={t(isLocked ? "savedSteps.emptyLockedMessage" : "savedSteps.emptyMessage")}
        >
            {!isLocked && (
                <>
                    <Button
                        label={t("savedSteps.readyMade")}
                        icon="sparkles-outline"
                        onPress={() => navigation.navigate("Templates")}
                    />
                    <Button label={t("savedSteps.new")} icon="add" variant="tinted" onPress={showNewStepSet} />
                </>
            )}
        </EmptyState>
    );
}
