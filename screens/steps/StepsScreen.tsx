import { useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { HeaderButton } from "@/components/button/HeaderButton";
import { IconButton } from "@/components/button/IconButton";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useOpenStepSet, useSetting } from "@/hooks/useStores";
import { RecordVoicesOffer } from "@/screens/record-voices/RecordVoicesOffer";
import { NoStepSets } from "@/screens/saved-steps/NoStepSets";
import { SavedStepsBar } from "./SavedStepsBar";
import { StepRunView } from "./StepRunView";

export function StepsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    // Deferred, so that edit mode shows a change before this screen renders it underneath.
    const stepSet = useDeferredValue(useOpenStepSet());
    const isLocked = useSetting("stepsEditLock");
    const closeScreen = useCloseScreen();

    function openEditMode(): void {
        navigation.navigate("StepsEdit");
    }

    function renderEmptyState() {
        if (!stepSet) return <NoStepSets />;
        return (
            <EmptyState icon="albums-outline" title={t(isLocked ? "steps.emptyLocked" : "steps.empty")}>
                {!isLocked && <Button label={t("steps.addCards")} icon="pencil" onPress={openEditMode} />}
            </EmptyState>
        );
    }

    return (
        <Screen>
            <ScreenHeader
                title={stepSet?.name ?? t("top.steps")}
                left={<HeaderButton label={t("common.tabs.top")} icon="chevron-back" onPress={closeScreen} />}
                right={
                    stepSet && !isLocked && <IconButton label={t("steps.edit")} icon="pencil" onPress={openEditMode} />
                }
            />
            <RecordVoicesOffer />
            {stepSet && stepSet.cardIds.length > 0 ? (
                <DeferredContent>
                    <StepRunView stepSet={stepSet} />
                </DeferredContent>
            ) : (
                <>
                    {renderEmptyState()}
                    <SavedStepsBar />
                </>
            )}
        </Screen>
    );
}
