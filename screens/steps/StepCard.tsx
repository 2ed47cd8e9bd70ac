import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardTile } from "@/components/card/CardTile";
import { getAccessibilityActionProps } from "@/components/dialog/menuItem";
import { LongPressView } from "@/components/gesture/LongPressView";
import { SwipeView } from "@/components/gesture/SwipeView";
import { useActions, useStepRun } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import { getStepTileKey } from "@/stores/stepRunStore";
import { DoneMark } from "./DoneMark";
import { useOpenCardViewer } from "./useOpenCardViewer";

const DONE_OPACITY = 0.4;
const DONE_MARK_RATIO = 0.26;

interface StepCardProps {
    card: Card;
    index: number;
    label: string;
    width: number;
    swipeTestID: string;
    /** False when another tile shows the same step, because only one video player may exist. */
    showsPlayback: boolean;
}

/** A step's tile with the gestures that every layout shares: tap, long press and swipe right. */
export function StepCard({ card, index, label, width, swipeTestID, showsPlayback }: StepCardProps) {
    const { t } = useTranslation();
    const { playAndFocusStep, focusStep, completeStep } = useActions();
    const openCardViewer = useOpenCardViewer();
    const isFocused = useStepRun(({ run }) => run.focusedIndex === index);
    const isDone = useStepRun(({ run }) => run.doneIndexes.includes(index));

    const openViewerAction = { label: t("steps.closeUp"), onPress: () => openCardViewer(card.id) };
    const completeAction = { label: t("steps.finished"), onPress: () => completeStep(index) };

    return (
        <SwipeView
            direction="right"
            testID={swipeTestID}
            // When two fingers swipe two steps, the second must not complete the step that the first has just focused.
            recyclingKey={`${index}/${isFocused}`}
            background={
                isFocused && (
                    <View className="flex-1 justify-center pl-1">
                        <DoneMark size={48} />
                    </View>
                )
            }
            onSwipe={() => (isFocused ? completeStep(index) : focusStep(index))}
        >
            <LongPressView onLongPress={openViewerAction.onPress}>
                <Pressable
                    role="button"
                    aria-label={label}
                    accessibilityState={{ selected: isFocused }}
                    {...getAccessibilityActionProps(
                        isFocused ? [completeAction, openViewerAction] : [openViewerAction],
                    )}
                    onPress={() => playAndFocusStep(index)}
                    className="active:opacity-80"
                >
                    <View testID="step-tile" aria-hidden={isDone} style={{ opacity: isDone ? DONE_OPACITY : 1 }}>
                        <CardTile
                            card={card}
                            width={width}
                            tileKey={showsPlayback ? getStepTileKey(index) : undefined}
                            isFocused={isFocused}
                        />
                    </View>
                    {isDone && (
                        <View testID="done-mark" className="absolute bottom-1/4 right-2">
                            <DoneMark size={width * DONE_MARK_RATIO} />
                        </View>
                    )}
                </Pressable>
            </LongPressView>
        </SwipeView>
    );
}
