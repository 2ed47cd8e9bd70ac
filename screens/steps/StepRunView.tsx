import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { View } from "react-native";
import { useSetting, useStepRun, useStores } from "@/hooks/useStores";
import { isRunComplete } from "@/models/stepRun";
import type { StepSet } from "@/models/stepSet";
import { AllDone } from "./AllDone";
import { FocusedStep } from "./FocusedStep";
import { ListLayout } from "./ListLayout";
import { NowAndNextLayout } from "./NowAndNextLayout";
import { ProgressLine } from "./ProgressLine";
import { RunControls } from "./RunControls";
import { SavedStepsBar } from "./SavedStepsBar";
import { useIsShortLayout } from "./useIsShortLayout";

const LAYOUTS = { list: ListLayout, nowAndNext: NowAndNextLayout, oneStep: FocusedStep };

/** `stepSet` has at least one step. */
export function StepRunView({ stepSet: { cardIds, rewardCardIds } }: { stepSet: StepSet }) {
    const { services, actions } = useStores();
    const Layout = LAYOUTS[useSetting("stepsLayout")];
    const isShort = useIsShortLayout();
    const isStarted = useStepRun((state) => state.isStarted);
    const isComplete = useStepRun(({ run }) => isRunComplete(run, cardIds.length));

    // After a reset, the next run and its first timer start only once Steps is the visible screen.
    useFocusEffect(
        useCallback(() => {
            if (!isStarted) actions.startStepRun();
        }, [isStarted, actions]),
    );

    useEffect(() => {
        if (isStarted && !isComplete) return services.keepAwake.acquireWakeLock();
    }, [isStarted, isComplete, services]);

    return (
        <View className={`flex-1 ${isShort ? "flex-row" : ""}`}>
            <View className="flex-1 overflow-hidden">
                <ProgressLine stepCount={cardIds.length} />
                {isComplete ? <AllDone rewardCardIds={rewardCardIds} /> : <Layout cardIds={cardIds} />}
            </View>
            <View className={isShort ? "w-[30%] min-w-48 border-l border-separator" : ""}>
                <RunControls isComplete={isComplete} />
                <SavedStepsBar />
            </View>
        </View>
    );
}
