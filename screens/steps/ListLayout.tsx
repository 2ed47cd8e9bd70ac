import { View } from "react-native";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { FocusedStep } from "./FocusedStep";
import { StepList } from "./StepList";
import { StepTimer, useHasTimer } from "./StepTimer";

export function ListLayout({ cardIds }: { cardIds: string[] }) {
    const isWide = useIsWideLayout();
    const hasTimer = useHasTimer(cardIds);

    return (
        <View className={`flex-1 ${isWide ? "flex-row" : ""}`}>
            <MeasuredView className={isWide ? "w-[34%] max-w-80" : "flex-1"}>
                {(size) => <StepList cardIds={cardIds} size={size} isBesideLargeCard={isWide} />}
            </MeasuredView>
            {isWide && <FocusedStep cardIds={cardIds} />}
            {!isWide && hasTimer && (
                <View className="px-4">
                    <StepTimer />
                </View>
            )}
        </View>
    );
}
