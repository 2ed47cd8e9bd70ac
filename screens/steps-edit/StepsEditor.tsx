import { useCallback } from "react";
import { View } from "react-native";
import { useSearchBarHeight } from "@/components/card/CardSearchBar";
import { DraggedCard } from "@/components/card/DraggedCard";
import { usePageTabsHeight } from "@/components/card/PageTabs";
import { useTileStyle } from "@/components/card/useTileStyle";
import { DragArea } from "@/components/drag/DragArea";
import { DragOverlay } from "@/components/drag/DragOverlay";
import { useRowHeight } from "@/components/drag/useRowHeight";
import type { Size } from "@/components/layout/MeasuredView";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useActions } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import type { StepSet } from "@/models/stepSet";
import { FLOATING_SHADOW } from "@/theme/metrics";
import { ActionBar, useActionBarHeight } from "./ActionBar";
import { CardPicker } from "./CardPicker";
import { getEditLayout } from "./editLayout";
import { StepCanvas } from "./StepCanvas";
import { StepRowContent } from "./StepRowContent";
import { useCardPicker } from "./useCardPicker";
import { useStepDrag } from "./useStepDrag";

/** The canvas and the card list, in one DragArea so that a card can cross from one to the other. */
export function StepsEditor({ stepSet, size }: { stepSet: StepSet; size: Size }) {
    const actions = useActions();
    const picker = useCardPicker();
    const isWide = useIsWideLayout();
    const tabsHeight = usePageTabsHeight();
    const searchBarHeight = useSearchBarHeight();
    const actionBarHeight = useActionBarHeight();
    // During a search the keyboard needs the space of the action bar.
    const isSearchOpen = picker.query !== null;
    const stepCount = stepSet.cardIds.length;

    const layout = getEditLayout({
        size,
        isWide,
        stepCount,
        listedCardCount: picker.cardIds.length,
        tileStyle: useTileStyle(),
        rowHeight: useRowHeight(),
        actionBarHeight: isSearchOpen ? 0 : actionBarHeight,
        pickerHeight: isSearchOpen ? searchBarHeight : tabsHeight,
    });
    const { areaProps, source, pointers, target, canvasScroll, listScroll } = useStepDrag(
        stepSet,
        picker.cardIds,
        layout,
    );
    const draggedCardId = source && (source.type === "step" ? stepSet.cardIds : picker.cardIds)[source.index];

    const appendStep = useCallback((card: Card) => actions.appendStep(stepSet.id, card.id), [actions, stepSet.id]);

    return (
        <DragArea {...areaProps}>
            <View className={isWide ? "flex-row" : "flex-col"}>
                <View style={{ width: layout.canvasGrid.rect.width }}>
                    <StepCanvas
                        stepSet={stepSet}
                        grid={layout.canvasGrid}
                        scrollControl={canvasScroll}
                        drag={
                            source && {
                                fromIndex: source.type === "step" ? source.index : stepCount,
                                dropIndex: target,
                            }
                        }
                    />
                    {!isSearchOpen && <ActionBar stepSet={stepSet} />}
                    {isWide && <View className="absolute bottom-0 right-0 top-0 w-px bg-separator" />}
                </View>
                <CardPicker
                    picker={picker}
                    layout={layout.cardList}
                    scrollControl={listScroll}
                    draggedCardId={source?.type === "listedCard" ? picker.cardIds[source.index] : undefined}
                    onCardPress={appendStep}
                />
            </View>
            {draggedCardId && source.type === "listedCard" ? (
                <DraggedCard cardId={draggedCardId} startPoint={source.point} pointers={pointers} />
            ) : null}
            {draggedCardId && source.type === "step" ? (
                <DragOverlay pointers={pointers} startRect={source.rect} isVerticalOnly>
                    <View className="my-1 flex-1 rounded-card" style={{ boxShadow: FLOATING_SHADOW }}>
                        <StepRowContent cardId={draggedCardId} index={source.index} />
                    </View>
                </DragOverlay>
            ) : null}
        </DragArea>
    );
}
