import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getCellRect, getContentHeight, type CellGrid } from "@/components/drag/geometry";
import type { ScrollControl } from "@/components/drag/scrollControl";
import { SortableRows, type RowDrag } from "@/components/drag/SortableRows";
import { AppText } from "@/components/text/AppText";
import { MAX_STEP_COUNT } from "@/constants/limits";
import { hasSameItems } from "@/models/list";
import type { StepSet } from "@/models/stepSet";
import { StepRow } from "./StepRow";

/** A card can occur more than once, so a step's key includes the number of its earlier occurrences. */
function getKeyedSteps(cardIds: string[]) {
    return cardIds.map((cardId, index) => {
        const occurrenceIndex = cardIds.slice(0, index).filter((id) => id === cardId).length;
        return { cardId, key: `${cardId}/${occurrenceIndex}` };
    });
}

/** Fills the cell after the last step. */
function AddStepHint({ grid, stepCount }: { grid: CellGrid; stepCount: number }) {
    const { t } = useTranslation();
    const { x, y, width, height } = getCellRect(grid, stepCount, 0);

    return (
        <View className="absolute py-1" style={{ left: x, top: y, width, height }}>
            <View className="flex-1 justify-center rounded-card border-2 border-dashed border-disabled px-3">
                <AppText variant="subhead" color="secondaryText" numberOfLines={2} className="text-center">
                    {stepCount < MAX_STEP_COUNT ? t("stepsEdit.addHint") : t("stepsEdit.fullHint")}
                </AppText>
            </View>
        </View>
    );
}

interface StepCanvasProps {
    stepSet: StepSet;
    grid: CellGrid;
    scrollControl: ScrollControl;
    drag: RowDrag | null;
}

export function StepCanvas({ stepSet: { id, cardIds }, grid, scrollControl, drag }: StepCanvasProps) {
    const steps = useMemo(() => getKeyedSteps(cardIds), [cardIds]);
    const isMotionReduced = useReducedMotion();
    const previousCardIdsRef = useRef(cardIds);

    const scrollToLastStep = useEffectEvent(() => {
        // An animation from further away would mount every row in between.
        const isNearEnd = getContentHeight(grid) - scrollControl.offset.get() < 2 * grid.rect.height;
        scrollControl.scrollRef.current?.scrollToEnd({ animated: isNearEnd && !isMotionReduced });
    });

    useEffect(() => {
        const isStepAppended = hasSameItems(previousCardIdsRef.current, cardIds.slice(0, -1));
        previousCardIdsRef.current = cardIds;
        if (isStepAppended) scrollToLastStep();
    }, [cardIds]);

    return (
        <View testID="step-canvas" style={{ height: grid.rect.height }}>
            <SortableRows
                items={steps}
                getKey={(step) => step.key}
                renderRow={({ cardId }, index) => (
                    <StepRow
                        stepSetId={id}
                        cardId={cardId}
                        index={index}
                        isLast={index === steps.length - 1}
                        height={grid.cellHeight}
                    />
                )}
                grid={grid}
                scrollControl={scrollControl}
                drag={drag}
            >
                <AddStepHint grid={grid} stepCount={steps.length} />
            </SortableRows>
        </View>
    );
}
