import { View } from "react-native";
import { useCard, useStepRun } from "@/hooks/useStores";
import { TIMER_HEIGHT } from "./stepMetrics";
import { TimerBar } from "./TimerBar";

/** Shows the focused step's timer. It keeps its height for a step without one, so focus never changes the layout. */
export function StepTimer() {
    const { run, cardIds, focusTimeMs } = useStepRun((state) => state);
    const timerSeconds = useCard(cardIds[run.focusedIndex])?.timerSeconds ?? null;
    const isDone = run.doneIndexes.includes(run.focusedIndex);

    return (
        <View className="justify-center" style={{ height: TIMER_HEIGHT }}>
            {timerSeconds !== null && !isDone && (
                <TimerBar
                    key={`${run.focusedIndex}/${focusTimeMs}`}
                    durationSeconds={timerSeconds}
                    startTimeMs={focusTimeMs}
                />
            )}
        </View>
    );
}
