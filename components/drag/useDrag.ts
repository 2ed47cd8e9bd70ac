import { useEffect, useState } from "react";
import { Gesture, type GestureTouchEvent, type PanGesture, type TouchData } from "react-native-gesture-handler";
import { useSharedValue, type FrameInfo } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "@/hooks/useStores";
import { getDistance, type Point } from "./geometry";
import { applyAutoScroll, type AutoScrollArea } from "./scrollControl";

/** An item that is picked up near an edge scrolls nothing until it is moved this far. */
const MIN_AUTO_SCROLL_DISTANCE = 12;
const ORIGIN = { x: 0, y: 0 };

export interface DragPointers {
    start: Point;
    current: Point;
    /** Fingers other than the dragging one. */
    others: Point[];
}

interface DragOptions<Source, Target> {
    /** The ways to start a drag, from pans.ts. */
    pans: PanGesture[];
    /** A drag is cancelled when this list changes, because its indexes are then stale. */
    items: readonly unknown[];
    /** A worklet. Null starts no drag. */
    findSource: (point: Point) => Source | null;
    /** A worklet. Null means that a drop changes nothing. */
    findTarget: (source: Source, pointers: DragPointers, previousTarget: Target | null) => Target | null;
    /** A worklet. */
    findScrollArea: (target: Target) => AutoScrollArea | null;
    /** Returns whether the drop changed anything. */
    onDrop: (source: Source, target: Target) => boolean;
}

/**
 * Tracks a drag on the UI thread. `source` is React state and changes when a drag starts or ends; `pointers` and
 * `target` are shared values, which keep their last value after a drop so that nothing moves before React renders.
 *
 * Positions come from touch events. A pan's own position follows the average of all fingers, and it ends only when
 * the last finger lifts.
 */
export function useDrag<Source, Target>(options: DragOptions<Source, Target>) {
    const { pans, items, findSource, findTarget, findScrollArea, onDrop } = options;
    const { haptics } = useServices();
    const [source, setSource] = useState<Source | null>(null);
    const firstTouch = useSharedValue<TouchData | null>(null);
    const activeDrag = useSharedValue<{ handlerTag: number; source: Source } | null>(null);
    const pointers = useSharedValue<DragPointers>({ start: ORIGIN, current: ORIGIN, others: [] });
    const target = useSharedValue<Target | null>(null);

    function commitDrop(droppedSource: Source, dropTarget: Target | null): void {
        setSource(null);
        if (dropTarget !== null && onDrop(droppedSource, dropTarget)) haptics.playLightImpact();
    }

    function updateTarget(draggedSource: Source): void {
        "worklet";
        const nextTarget = findTarget(draggedSource, pointers.get(), target.get());
        // An equal object would still run every animated style that reads `target`.
        if (JSON.stringify(nextTarget) !== JSON.stringify(target.get())) target.set(nextTarget);
    }

    function startDrag({ handlerTag }: { handlerTag: number }): void {
        "worklet";
        const touch = firstTouch.get();
        if (touch === null || activeDrag.get() !== null) return;
        const touchedSource = findSource(touch);
        if (touchedSource === null) return;

        activeDrag.set({ handlerTag, source: touchedSource });
        pointers.set({ start: touch, current: touch, others: [] });
        target.set(findTarget(touchedSource, pointers.get(), null));
        scheduleOnRN(setSource, touchedSource);
    }

    function moveDrag(handlerTag: number, touches: TouchData[]): void {
        "worklet";
        const drag = activeDrag.get();
        if (drag?.handlerTag !== handlerTag) return;

        const touchId = firstTouch.get()?.id;
        const { start, current } = pointers.get();
        pointers.set({
            start,
            current: touches.find((touch) => touch.id === touchId) ?? current,
            others: touches.filter((touch) => touch.id !== touchId),
        });
        updateTarget(drag.source);
    }

    function endDrag(handlerTag: number, dropTarget: Target | null): void {
        "worklet";
        const drag = activeDrag.get();
        if (drag?.handlerTag !== handlerTag) return;
        activeDrag.set(null);
        scheduleOnRN(commitDrop, drag.source, dropTarget);
    }

    function handleTouchesDown({ handlerTag, allTouches }: GestureTouchEvent): void {
        "worklet";
        if (activeDrag.get() !== null) moveDrag(handlerTag, allTouches);
        else firstTouch.set(allTouches.length === 1 ? (allTouches[0] ?? null) : null);
    }

    function handleTouchesMove({ handlerTag, allTouches }: GestureTouchEvent): void {
        "worklet";
        moveDrag(handlerTag, allTouches);
    }

    /** On both platforms `allTouches` still includes the lifted fingers. */
    function handleTouchesUp({ handlerTag, allTouches, changedTouches }: GestureTouchEvent): void {
        "worklet";
        const liftedIds = changedTouches.map((touch) => touch.id);
        if (liftedIds.some((id) => id === firstTouch.get()?.id)) {
            moveDrag(handlerTag, allTouches);
            endDrag(handlerTag, target.get());
        } else {
            const remainingTouches = allTouches.filter((touch) => !liftedIds.includes(touch.id));
            moveDrag(handlerTag, remainingTouches);
        }
    }

    /** A pan that ends while the dragging finger is down was interrupted. */
    function cancelDrag({ handlerTag }: { handlerTag: number }): void {
        "worklet";
        endDrag(handlerTag, null);
    }

    function scrollAtEdges({ timeSincePreviousFrame }: FrameInfo): void {
        "worklet";
        const drag = activeDrag.get();
        const currentTarget = target.get();
        const { start, current } = pointers.get();
        if (drag === null || currentTarget === null || getDistance(start, current) < MIN_AUTO_SCROLL_DISTANCE) return;

        const scrollArea = findScrollArea(currentTarget);
        if (scrollArea === null) return;
        applyAutoScroll(scrollArea, current, timeSincePreviousFrame ?? 0);
        updateTarget(drag.source);
    }

    useEffect(
        () => () => {
            activeDrag.set(null);
            setSource(null);
        },
        [items, activeDrag],
    );

    const gesture = Gesture.Race(
        ...pans.map((pan) =>
            pan
                .onTouchesDown(handleTouchesDown)
                .onStart(startDrag)
                .onTouchesMove(handleTouchesMove)
                .onTouchesUp(handleTouchesUp)
                .onEnd(cancelDrag),
        ),
    );

    return { areaProps: { gesture, onFrame: source === null ? null : scrollAtEdges }, source, pointers, target };
}
