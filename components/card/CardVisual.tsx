import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import type { CardContent } from "@/models/card";
import { CardImage } from "./CardImage";
import { TextVisual } from "./TextVisual";

interface CardVisualProps {
    card: CardContent;
    size: number;
}

/** A card's square picture. It is hidden from screen readers; the control around it carries the card's name. */
export function CardVisual({ card, size }: CardVisualProps) {
    if (card.visualType === "photo") return <CardImage visual={card} width={size} height={size} />;

    const badgeSize = Math.min(64, Math.max(20, size / 3.5));

    return (
        <View
            aria-hidden
            className="pointer-events-none items-center justify-center overflow-hidden rounded-md"
            style={{ width: size, height: size }}
        >
            {card.visualType === "text" ? (
                <TextVisual text={card.text ?? ""} backgroundColor={card.bgColor} size={size} />
            ) : (
                <CardImage visual={card} width={size} height={size} />
            )}
            {card.visualType === "movie" && (
                <View
                    testID="movie-badge"
                    className="absolute items-center justify-center rounded-full bg-scrim"
                    style={{ width: badgeSize, height: badgeSize }}
                >
                    <Icon name="play" size={badgeSize * 0.55} color="white" />
                </View>
            )}
        </View>
    );
}
