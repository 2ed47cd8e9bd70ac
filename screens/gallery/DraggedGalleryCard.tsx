import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from "react-native-reanimated";
import { DraggedCard } from "@/components/card/DraggedCard";
import type { Point } from "@/components/drag/geometry";
import type { DragPointers } from "@/components/drag/useDrag";
import { Icon } from "@/components/icon/Icon";
import type { GalleryTarget } from "./dropTarget";

const SIDE_BY_ZONE = { tabs: 1, grid: 0, none: 0, copy: -1, trash: -1 };

interface DraggedGalleryCardProps {
    cardId: string;
    startPoint: Point;
    pointers: SharedValue<DragPointers>;
    target: SharedValue<GalleryTarget | null>;
}

/** The dragged card, with a badge while the drag copies. */
export function DraggedGalleryCard({ target, ...cardProps }: DraggedGalleryCardProps) {
    const side = useDerivedValue(() => SIDE_BY_ZONE[target.get()?.zone ?? "none"]);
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
