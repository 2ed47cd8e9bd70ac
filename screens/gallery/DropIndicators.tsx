import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { getCellRect, type CellGrid, type Rect } from "@/components/drag/geometry";
import type { GalleryTarget } from "./dropTarget";

const INSERTION_BAR_WIDTH = 4;

interface TabHighlightProps {
    /** Null for a tab that takes no drop. */
    tabRects: (Rect | null)[];
    target: SharedValue<GalleryTarget | null>;
}

/** Tints the page tab under the finger. */
export function TabHighlight({ tabRects, target }: TabHighlightProps) {
    const animatedStyle = useAnimatedStyle(() => {
        const currentTarget = target.get();
        const rect = currentTarget?.zone === "tabs" ? tabRects[currentTarget.index] : null;
        return { left: rect?.x ?? 0, width: rect?.width ?? 0 };
    });

    return (
        <Animated.View style={[{ position: "absolute", top: 0, bottom: 0 }, animatedStyle]}>
            <View className="my-1 flex-1 rounded-card bg-accentTint" />
        </Animated.View>
    );
}

interface InsertionBarProps {
    grid: CellGrid;
    fromIndex: number;
    scrollOffset: SharedValue<number>;
    target: SharedValue<GalleryTarget | null>;
}

/** Marks the gap between two tiles where the card would be inserted. */
export function InsertionBar({ grid, fromIndex, scrollOffset, target }: InsertionBarProps) {
    const animatedStyle = useAnimatedStyle(() => {
        const currentTarget = target.get();
        const dropIndex = currentTarget?.zone === "grid" ? currentTarget.index : fromIndex;
        const cell = getCellRect(grid, dropIndex, scrollOffset.get());
        const edgeX = dropIndex > fromIndex ? cell.x + cell.width : cell.x;
        return {
            opacity: dropIndex === fromIndex ? 0 : 1,
            transform: [{ translateX: edgeX - INSERTION_BAR_WIDTH / 2 }, { translateY: cell.y - grid.rect.y }],
        };
    });

    return (
        <View
            className="absolute left-0 right-0 overflow-hidden"
            style={{ top: grid.rect.y, height: grid.rect.height }}
        >
            <Animated.View style={[{ width: INSERTION_BAR_WIDTH, height: grid.cellHeight }, animatedStyle]}>
                <View className="my-1 flex-1 rounded-full bg-accent" />
            </Animated.View>
        </View>
    );
}
