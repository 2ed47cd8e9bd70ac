import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStepRun } from "@/hooks/useStores";
import { getProgressNumber, isRunComplete, type StepRun } from "@/models/stepRun";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";

/** With more steps than this, regular gaps would be wider than the segments. */
const MAX_SPACED_SEGMENT_COUNT = 20;

function getSegmentClass({ focusedIndex, doneIndexes }: StepRun, index: number): string {
    if (doneIndexes.includes(index)) return "bg-success";
    return index === focusedIndex ? "bg-accent" : "bg-disabled";
}

const Segment = memo(function Segment({ colorClass }: { colorClass: string }) {
    return <View className={`h-2.5 flex-1 rounded-full ${colorClass}`} />;
});

export function ProgressLine({ stepCount }: { stepCount: number }) {
    const { t } = useTranslation();
    const isScreenFocused = useIsFocused();
    const run = useStepRun((state) => state.run);
    const number = getProgressNumber(run, stepCount);
    const label = t("steps.progress", { number, stepCount });
    const announcement = isRunComplete(run, stepCount) ? t("steps.allDone") : label;
    useAnnouncement(isScreenFocused ? announcement : undefined);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={stepCount}
            aria-valuenow={run.doneIndexes.length}
            className="flex-row items-center gap-3 px-4 py-2"
        >
            <View className={`flex-1 flex-row ${stepCount > MAX_SPACED_SEGMENT_COUNT ? "gap-px" : "gap-1"}`}>
                {Array.from({ length: stepCount }, (_, index) => (
                    <Segment key={index} colorClass={getSegmentClass(run, index)} />
                ))}
            </View>
            <AppText
                variant="title3"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ fontVariant: ["tabular-nums"] }}
            >
                {`${number} / ${stepCount}`}
            </AppText>
        </View>
    );
}
