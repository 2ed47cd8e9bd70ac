import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { View } from "react-native";
import { TouchBlocker } from "@/components/gesture/TouchBlocker";
import { useCooldown } from "@/hooks/useCooldown";
import { useDatabase, useSetting, useStepRun, useStores } from "@/hooks/useStores";
import { findCard } from "@/models/database";
import { isRunComplete } from "@/models/stepRun";
import type { StepSet } from "@/models/stepSet";
import { AllDone } from "./AllDone";
import { FocusedStep } from "./FocusedStep";
import { ListLayout } from "./ListLayout";
import { NowAndNextLayout } from "./NowAndNextLayout";
import { ProgressLine } from "./ProgressLine";
import { RunControls } from "./RunControls";
import { SavedStepsBar } from "./SavedStepsBar";
import { StepTimer } from "./StepTimer";
import { useIsShortLayout } from "./useIsShortLayout";

const LAYOUTS = { list: ListLayout, nowAndNext: NowAndNextLayout, oneStep: FocusedStep };

/** `stepSet` has at least one step. */
export function StepRunView({ stepSet: { cardIds, rewardCardIds } }: { stepSet: StepSet }) {
    const { services, actions } = useStores();
    const Layout = LAYOUTS[useSetting("stepsLayout")];
    const isShort = useIsShortLayout();
    const { isInCooldown, startCooldown } = useCooldown();
    const isStarted = useStepRun((state) => state.isStarted);
    const isComplete = useStepRun(({ run }) => isRunComplete(run, cardIds.length));
    const hasTimer = useDatabase((database) => cardIds.some((cardId) => findCard(database, cardId)?.timerSeconds));

    // After a reset, the next run and its first timer start only once Steps is the visible screen.
    useFocusEffect(
        useCallback(() => {
            if (!isStarted) actions.startStepRun();
        }, [isStarted, actions]),
    );

    useEffect(() => {
        if (isStarted && !isComplete) return services.keepAwake.acquireWakeLock();
    }, [isStarted, isComplete, services]);

    function restartRun(): void {
        actions.resetStepRun();
        startCooldown();
    }

    const progressLine = <ProgressLine stepCount={cardIds.length} />;

    return (
        <View className={`flex-1 ${isShort ? "flex-row" : ""}`}>
            <View className="flex-1 overflow-hidden">
                {!isShort && progressLine}
                {isComplete ? (
                    <AllDone rewardCardIds={rewardCardIds} onRestart={restartRun} />
                ) : (
                    <Layout cardIds={cardIds} showsTimer={hasTimer && !isShort} />
                )}
            </View>
            <View className={isShort ? "w-80 border-l border-separator" : ""}>
                {isShort && (
                    <View className="flex-1">
                        {progressLine}
                        <View className="flex-1 justify-center px-4">
                            <StepTimer />
                        </View>
                    </View>
                )}
                <RunControls isComplete={isComplete} />
                <SavedStepsBar />
            </View>
            {isInCooldown && <TouchBlocker />}
        </View>
    );
}
