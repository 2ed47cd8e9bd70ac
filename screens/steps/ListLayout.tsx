import { View } from "react-native";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { FocusedStep } from "./FocusedStep";
import { StepList } from "./StepList";
import type { StepsLayoutProps } from "./stepsLayoutProps";
import { StepTimer } from "./StepTimer";

export function ListLayout({ cardIds, showsTimer }: StepsLayoutProps) {
    const isWide = useIsWideLayout();

    return (
        <View className={`flex-1 ${isWide ? "flex-row" : ""}`}>
            <MeasuredView className={isWide ? "w-[32%] min-w-36 max-w-80" : "flex-1"}>
                {(size) => <StepList cardIds={cardIds} size={size} isBesideLargeCard={isWide} />}
            </MeasuredView>
            {isWide && <FocusedStep cardIds={cardIds} showsTimer={showsTimer} />}
            {!isWide && showsTimer && (
                <View className="px-4">
                    <StepTimer />
                </View>
            )}
        </View>
    );
}
