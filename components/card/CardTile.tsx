import { memo } from "react";
import { View } from "react-native";
import { clampNumber } from "@/components/drag/geometry";
import { Icon } from "@/components/icon/Icon";
import { usePlayback, useSetting, useStores } from "@/hooks/useStores";
import { getCardName, type CardContent } from "@/models/card";
import { CardName } from "./CardName";
import { CardVisual } from "./CardVisual";
import { getTileMetrics } from "./tileMetrics";
import { useTileStyle } from "./useTileStyle";

interface CardTileProps {
    card: CardContent;
    width: number;
    /** The key given to `playCard`. The tile is highlighted, and shows the movie, while that key plays. */
    tileKey?: string;
    /** Draws a thick border without changing the layout. */
    isFocused?: boolean;
}

/** A card's picture and name. The caller wraps it in a control, which handles touches and carries the label. */
export const CardTile = memo(function CardTile({ card, width, tileKey, isFocused }: CardTileProps) {
    const { services, actions } = useStores();
    const tileStyle = useTileStyle();
    const cardLanguage = useSetting("cardLanguage");
    const isHighlighted = usePlayback((playback) => playback.highlightedTileKey === tileKey);
    const isMoviePlaying = usePlayback((playback) => playback.movieTileKey === tileKey);
    const isMuted = usePlayback(
        (playback) => card.voicePath === null || playback.failedVoicePaths.includes(card.voicePath),
    );

    const { inset, pictureSize, fontSize, nameHeight, height } = getTileMetrics(width, tileStyle);
    const name = (
        <CardName
            name={getCardName(card, cardLanguage)}
            width={pictureSize}
            height={nameHeight}
            maxFontSize={fontSize}
        />
    );

    return (
        <View
            testID="card-tile"
            className={`rounded-card ${isHighlighted ? "bg-accentTint" : "bg-surface"}`}
            style={{ width, height, padding: inset }}
        >
            {tileStyle.textPosition === "top" && name}
            {isMoviePlaying && card.visualPath ? (
                <View style={{ width: pictureSize, height: pictureSize }}>
                    <services.MoviePlayer
                        uri={services.fileStore.getUri(card.visualPath)}
                        isMuted
                        onFinish={actions.stopMovie}
                        onError={actions.stopMovie}
                    />
                </View>
            ) : (
                <CardVisual card={card} size={pictureSize} />
            )}
            {tileStyle.textPosition === "bottom" && name}
            {isMuted && (
                <View
                    testID="muted-icon"
                    className="absolute left-1 mt-1 rounded-full bg-background p-[3px]"
                    style={{ top: tileStyle.textPosition === "top" ? nameHeight : 0 }}
                >
                    <Icon
                        name="volume-mute"
                        size={Math.round(clampNumber(width * 0.12, 10, 20))}
                        color="secondaryText"
                    />
                </View>
            )}
            {(isFocused || isHighlighted) && (
                <View
                    testID="tile-border"
                    className={`pointer-events-none absolute inset-0 rounded-card border-accent ${isFocused ? "border-[5px]" : "border-[3px]"}`}
                />
            )}
        </View>
    );
});
