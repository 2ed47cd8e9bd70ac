import { DRAG_HANDLE_WIDTH } from "@/components/drag/DragHandle";
import {
    containsPoint,
    findCellIndex,
    getCellRect,
    getContentHeight,
    getDropIndex,
    type Point,
    type Rect,
} from "@/components/drag/geometry";
import { createHandlePan, createLongPressPan, createPullPan, DRAG_LONG_PRESS_MS } from "@/components/drag/pans";
import { useScrollControl } from "@/components/drag/scrollControl";
import { useDrag } from "@/components/drag/useDrag";
import { useActions } from "@/hooks/useStores";
import type { StepSet } from "@/models/stepSet";
import { findListedCardIndex, type EditLayout } from "./editLayout";

type StepDragSource = { type: "step"; index: number; rect: Rect } | { type: "listedCard"; index: number; point: Point };

/** Drags a step within the canvas, or a listed card on to it. The target is the drop index. */
export function useStepDrag(stepSet: StepSet, listedCardIds: string[], { canvasGrid, cardList }: EditLayout) {
    const { insertStep, moveStep } = useActions();
    const canvasScroll = useScrollControl();
    const listScroll = useScrollControl();
    const stepsGrid = { ...canvasGrid, cellCount: stepSet.cardIds.length };
    const contentLength = getContentHeight(canvasGrid);

    const drag = useDrag<StepDragSource, number>({
        items: stepSet.cardIds,
        pans: [
            createHandlePan(canvasGrid.rect, DRAG_HANDLE_WIDTH + canvasGrid.padding.x).withTestId("row-handle"),
            createLongPressPan(canvasGrid.rect, DRAG_LONG_PRESS_MS).withTestId("row-hold"),
            createPullPan(cardList.grid.rect, cardList.blockSize === null ? "x" : "y").withTestId("listed-card-pull"),
            createLongPressPan(cardList.grid.rect, DRAG_LONG_PRESS_MS).withTestId("listed-card-hold"),
        ],
        findSource: (point) => {
            "worklet";
            const cardIndex = findListedCardIndex(cardList, point, listScroll.offset.get());
            if (cardIndex !== null) return { type: "listedCard", index: cardIndex, point };

            const index = findCellIndex(stepsGrid, point, canvasScroll.offset.get());
            if (index === null) return null;
            return { type: "step", index, rect: getCellRect(stepsGrid, index, canvasScroll.offset.get()) };
        },
        findTarget: (source, { current }) => {
            "worklet";
            const scrollOffset = canvasScroll.offset.get();
            if (source.type === "step") return getDropIndex(stepsGrid, current, scrollOffset);
            return containsPoint(canvasGrid.rect, current) ? getDropIndex(canvasGrid, current, scrollOffset) : null;
        },
        findScrollArea: () => {
            "worklet";
            return { control: canvasScroll, axis: "y", rect: canvasGrid.rect, contentLength };
        },
        onDrop: ({ type, index }, dropIndex) => {
            if (type === "step") return index !== dropIndex && moveStep(stepSet.id, index, dropIndex);
            const cardId = listedCardIds[index];
            return cardId !== undefined && insertStep(stepSet.id, cardId, dropIndex);
        },
    });

    return { ...drag, canvasScroll, listScroll };
}
