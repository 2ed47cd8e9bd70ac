import { useTranslation } from "react-i18next";
import { HeaderButton } from "@/components/button/HeaderButton";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useOpenStepSet } from "@/hooks/useStores";
import type { StepSet } from "@/models/stepSet";
import { StepsEditor } from "./StepsEditor";
import { useStepHistory } from "./useStepHistory";

function EditHeader({ stepSet }: { stepSet: StepSet }) {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();
    const { canUndo, undoChange } = useStepHistory(stepSet);
    // A screen reader's focus stays in the card list when a step is added.
    useAnnouncement(t("common.cardCount", { count: stepSet.cardIds.length }));

    return (
        <ScreenHeader
            title={stepSet.name}
            left={<HeaderButton label={t("stepsEdit.undo")} isDisabled={!canUndo} onPress={undoChange} />}
            right={<HeaderButton label={t("common.done")} isPrimary onPress={closeScreen} />}
        />
    );
}

/** Each change goes to the open step set at once, so Done only closes the screen. */
export function StepsEditScreen() {
    const stepSet = useOpenStepSet();
    if (!stepSet) return null;

    return (
        <Screen key={stepSet.id}>
            <EditHeader stepSet={stepSet} />
            <DeferredContent>
                <MeasuredView>{(size) => <StepsEditor stepSet={stepSet} size={size} />}</MeasuredView>
            </DeferredContent>
        </Screen>
    );
}
