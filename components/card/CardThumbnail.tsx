import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { useCard } from "@/hooks/useStores";
import { CardVisual } from "./CardVisual";

const PADDING_RATIO = 0.07;

interface CardThumbnailProps {
    /** Null shows the Steps icon, for a step set without cards. */
    cardId: string | null;
    size: number;
    className?: string;
}

/** A stored card's picture without its name, for list rows and buttons. */
export const CardThumbnail = memo(function CardThumbnail({
    cardId,
    size,
    className = "border border-separator bg-surface",
}: CardThumbnailProps) {
    const card = useCard(cardId);

    return (
        <View className={`items-center justify-center rounded-card ${className}`} style={{ width: size, height: size }}>
            {card ? (
                <CardVisual card={card} size={size - 2 * Math.round(size * PADDING_RATIO)} />
            ) : (
                <Icon name="footsteps" size={size / 2} color="disabled" />
            )}
        </View>
    );
});
