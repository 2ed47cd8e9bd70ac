import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming, type DerivedValue, type SharedValue } from "react-native-reanimated";
import { DragOverlay } from "@/components/drag/DragOverlay";
import type { Point } from "@/components/drag/geometry";
import type { DragPointers } from "@/components/drag/useDrag";
import { useCard } from "@/hooks/useStores";
import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from "@/theme/metrics";
import { CardTile } from "./CardTile";
import { getTileMetrics } from "./tileMetrics";
import { useTileStyle } from "./useTileStyle";

export const DRAGGED_CARD_WIDTH = 96;
const FINGER_CLEARANCE = 28;

interface DraggedCardProps {
    cardId: string;
    startPoint: Point;
    pointers: SharedValue<DragPointers>;
    /** -1 shows the card above the finger and 1 below it, which uncovers a small drop target. */
    side?: DerivedValue<number>;
    /** Drawn over the tile. */
    children?: ReactNode;
}

/** A floating tile that is centered on the dragging finger. */
export function DraggedCard({ cardId, startPoint, pointers, side, children }: DraggedCardProps) {
    const card = useCard(cardId);
    const { height } = getTileMetrics(DRAGGED_CARD_WIDTH, useTileStyle());
    const sideStyle = useAnimatedStyle(() => {
        const offsetY = (side?.get() ?? 0) * (height / 2 + FINGER_CLEARANCE);
        return { transform: [{ translateY: withTiming(offsetY, { duration: ANIMATION_DURATION_MS }) }] };
    });
    const startRect = {
        x: startPoint.x - DRAGGED_CARD_WIDTH / 2,
        y: startPoint.y - height / 2,
        width: DRAGGED_CARD_WIDTH,
        height,
    };

    return (
        <DragOverlay pointers={pointers} startRect={startRect}>
            <Animated.View style={sideStyle}>
                <View className="rounded-card" style={{ boxShadow: FLOATING_SHADOW }}>
                    {card && <CardTile card={card} width={DRAGGED_CARD_WIDTH} />}
                </View>
                {children}
            </Animated.View>
        </DragOverlay>
    );
}
