import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from "react-native-reanimated";
import { DRAGGED_CARD_WIDTH, DraggedCard } from "@/components/card/DraggedCard";
import type { Point } from "@/components/drag/geometry";
import type { DragPointers } from "@/components/drag/useDrag";
import { Icon } from "@/components/icon/Icon";
import type { GalleryTarget } from "./dropTarget";

interface DraggedGalleryCardProps {
    cardId: string;
    cellWidth: number;
    startPoint: Point;
    pointers: SharedValue<DragPointers>;
    target: SharedValue<GalleryTarget | null>;
}

/** The dragged card, with a badge while the drag copies. */
export function DraggedGalleryCard({ target, cellWidth, ...cardProps }: DraggedGalleryCardProps) {
    // Centered on a narrow cell, the card would cover the insertion bar.
    const sideByZone = { tabs: 1, grid: cellWidth < DRAGGED_CARD_WIDTH ? -1 : 0, copy: -1, trash: -1, none: 0 };
    const side = useDerivedValue(() => sideByZone[target.get()?.zone ?? "none"]);
    const badgeStyle = useAnimatedStyle(() => ({ opacity: target.get()?.isCopying ? 1 : 0 }));

    return (
        <DraggedCard {...cardProps} side={side}>
            <Animated.View testID="copy-badge" style={[{ position: "absolute", top: -10, right: -10 }, badgeStyle]}>
                <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-white bg-accent">
                    <Icon name="copy" size={18} color="white" />
                </View>
            </Animated.View>
        </DraggedCard>
    );
}
