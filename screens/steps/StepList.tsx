import { useEffect, useEffectEvent, useRef } from "react";
import { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getFittingTileWidth, getTileMetrics } from "@/components/card/tileMetrics";
import { useTileStyle } from "@/components/card/useTileStyle";
import type { Size } from "@/components/layout/MeasuredView";
import { useStepRun, useStores } from "@/hooks/useStores";
import { MIN_TILE_WIDTH, STEP_SIDE_WIDTH } from "./stepMetrics";
import { StepRow } from "./StepRow";

const ROW_GAP = 12;
/** The widest tile that still loads a thumbnail instead of the full picture. */
const MAX_TILE_WIDTH = 224;
/** Leaves the edges of the adjacent steps visible. */
const MAX_TILE_HEIGHT_RATIO = 0.72;
/** Beside the large card, the list is an overview of several steps. */
const MAX_OVERVIEW_TILE_HEIGHT_RATIO = 0.45;

interface StepListProps {
    cardIds: string[];
    size: Size;
    isBesideLargeCard: boolean;
}

/** A FlatList, because `getItemLayout` gives the exact offset of a step that has never been rendered. */
export function StepList({ cardIds, size, isBesideLargeCard }: StepListProps) {
    const { stepRunStore } = useStores();
    const listRef = useRef<FlatList<string>>(null);
    const tileStyle = useTileStyle();
    const isMotionReduced = useReducedMotion();
    const scrollTarget = useStepRun((state) => state.scrollTarget);

    const sidesWidth = STEP_SIDE_WIDTH * (isBesideLargeCard ? 1 : 2);
    const tileBox = {
        width: Math.min(MAX_TILE_WIDTH, size.width - sidesWidth),
        height: size.height * (isBesideLargeCard ? MAX_OVERVIEW_TILE_HEIGHT_RATIO : MAX_TILE_HEIGHT_RATIO),
    };
    const tileWidth = Math.max(MIN_TILE_WIDTH, getFittingTileWidth(tileBox, tileStyle));
    const rowHeight = getTileMetrics(tileWidth, tileStyle).height + ROW_GAP;

    function centerStep(index: number, animated: boolean): void {
        const offset = Math.max(0, index * rowHeight - (size.height - rowHeight) / 2);
        listRef.current?.scrollToOffset({ offset, animated });
    }

    const handleScrollRequest = useEffectEvent((index: number) => centerStep(index, !isMotionReduced));
    useEffect(() => handleScrollRequest(scrollTarget.index), [scrollTarget]);

    return (
        <FlatList
            ref={listRef}
            testID="step-list"
            data={cardIds}
            // A card can occur twice, so only the index identifies a step.
            keyExtractor={(_cardId, index) => String(index)}
            getItemLayout={(_cardIds, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            initialNumToRender={Math.ceil(size.height / rowHeight)}
            windowSize={3}
            onContentSizeChange={() => centerStep(stepRunStore.getState().run.focusedIndex, false)}
            renderItem={({ item: cardId, index }) => (
                <StepRow
                    cardId={cardId}
                    index={index}
                    height={rowHeight}
                    tileWidth={tileWidth}
                    isBesideLargeCard={isBesideLargeCard}
                />
            )}
        />
    );
}
