import { useState } from "react";
import { View } from "react-native";
import { CardImage } from "@/components/card/CardImage";
import { CardVisual } from "@/components/card/CardVisual";
import type { Size } from "@/components/layout/MeasuredView";
import { useServices, useSetting } from "@/hooks/useStores";
import type { Card } from "@/models/card";

export function CardViewerVisual({ card, size }: { card: Card; size: Size }) {
    const { MoviePlayer, fileStore } = useServices();
    const soundOn = useSetting("soundOn");
    const [hasMovieFailed, setHasMovieFailed] = useState(false);

    function renderVisual() {
        if (card.visualType === "movie" && card.visualPath && !hasMovieFailed) {
            return (
                <View style={size}>
                    <MoviePlayer
                        uri={fileStore.getUri(card.visualPath)}
                        isMuted={!soundOn}
                        onError={() => setHasMovieFailed(true)}
                    />
                </View>
            );
        }

        const isOpaqueImage = card.visualType === "movie" || card.visualPath?.endsWith(".jpg");
        if (isOpaqueImage) return <CardImage visual={card} width={size.width} height={size.height} />;

        // The black outlines of a transparent picture need a white background.
        return (
            <View className="rounded-md bg-surface">
                <CardVisual card={card} size={Math.min(size.width, size.height)} />
            </View>
        );
    }

    return <View className="absolute inset-0 items-center justify-center">{renderVisual()}</View>;
}
