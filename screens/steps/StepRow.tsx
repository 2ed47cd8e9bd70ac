import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useCard, useSetting, useStepRun } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { CardViewerButton } from "./CardViewerButton";
import { StepCard } from "./StepCard";
import { MAX_CONTROL_FONT_SCALE, STEP_SIDE_WIDTH } from "./stepMetrics";

function getBadgeClass(isDone: boolean, isFocused: boolean): string {
    if (isDone) return "bg-success";
    return isFocused ? "bg-accent" : "bg-separator";
}

interface StepRowProps {
    cardId: string;
    index: number;
    height: number;
    tileWidth: number;
    /** The large card then plays the movie and has the close-up button. */
    isBesideLargeCard: boolean;
}

export const StepRow = memo(function StepRow({ cardId, index, height, tileWidth, isBesideLargeCard }: StepRowProps) {
    const { t } = useTranslation();
    const card = useCard(cardId);
    const cardLanguage = useSetting("cardLanguage");
    const isFocused = useStepRun(({ run }) => run.focusedIndex === index);
    const isDone = useStepRun(({ run }) => run.doneIndexes.includes(index));
    if (!card) return null;

    const number = index + 1;

    return (
        <View className="flex-row items-center justify-center" style={{ height }}>
            <View aria-hidden className="items-center" style={{ width: STEP_SIDE_WIDTH }}>
                <View
                    className={`h-10 w-10 items-center justify-center rounded-full ${getBadgeClass(isDone, isFocused)}`}
                >
                    <AppText
                        variant="headline"
                        color={isDone || isFocused ? "white" : "text"}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    >
                        {number}
                    </AppText>
                </View>
            </View>
            <View className="z-10">
                <StepCard
                    card={card}
                    index={index}
                    label={t(isDone ? "steps.doneStep" : "steps.step", {
                        number,
                        name: getCardName(card, cardLanguage),
                    })}
                    width={tileWidth}
                    swipeTestID={`step-${index}`}
                    showsPlayback={!isBesideLargeCard}
                />
            </View>
            {!isBesideLargeCard && (
                <View className="items-center self-stretch" style={{ width: STEP_SIDE_WIDTH }}>
                    {isFocused && (
                        <>
                            <View className="min-h-16 flex-1">
                                <CardViewerButton cardId={cardId} />
                            </View>
                            {!isDone && <Icon name="arrow-forward" size={32} />}
                            <View className="flex-1" />
                        </>
                    )}
                </View>
            )}
        </View>
    );
});
