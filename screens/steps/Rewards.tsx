import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { CardTile } from "@/components/card/CardTile";
import { getFittingTileWidth, type TileStyle } from "@/components/card/tileMetrics";
import { useTileStyle } from "@/components/card/useTileStyle";
import { MeasuredView, type Size } from "@/components/layout/MeasuredView";
import { useActions, useCard, useSetting, useStepRun } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { getRewardTileKey } from "@/stores/stepRunStore";
import { MIN_TILE_WIDTH } from "./stepMetrics";

const GAP = 8;
/** Keeps an offered reward smaller than the chosen one. */
const MAX_OPTION_RATIO = 0.8;

/** Returns the widest tile for which `tileCount` tiles fit in `size`, in any number of columns. */
function getOptionWidth(size: Size, tileCount: number, tileStyle: TileStyle): number {
    const widths = Array.from({ length: tileCount }, (_, index) => {
        const columnCount = index + 1;
        const rowCount = Math.ceil(tileCount / columnCount);
        const cell = { width: size.width / columnCount - GAP, height: size.height / rowCount - GAP };
        return getFittingTileWidth(cell, tileStyle);
    });
    return Math.min(Math.max(...widths), Math.floor(getFittingTileWidth(size, tileStyle) * MAX_OPTION_RATIO));
}

interface RewardButtonProps {
    cardId: string;
    /** Without it, only a small picture is shown. */
    tileWidth?: number;
    isChosen?: boolean;
}

function RewardButton({ cardId, tileWidth, isChosen = false }: RewardButtonProps) {
    const { t } = useTranslation();
    const { chooseReward } = useActions();
    const cardLanguage = useSetting("cardLanguage");
    const card = useCard(cardId);
    if (!card) return null;

    return (
        <Pressable
            role="button"
            aria-label={t("steps.reward", { name: getCardName(card, cardLanguage) })}
            accessibilityState={{ selected: isChosen }}
            onPress={() => chooseReward(card)}
            className="active:opacity-60"
        >
            {tileWidth === undefined ? (
                <CardThumbnail cardId={cardId} size={MIN_TILE_WIDTH} className="bg-surface" />
            ) : (
                <CardTile card={card} width={tileWidth} tileKey={getRewardTileKey(cardId)} isFocused={isChosen} />
            )}
        </Pressable>
    );
}

/** Offers the rewards. The chosen one is shown large, and the others stay beside it so that the choice can be changed. */
export function Rewards({ cardIds }: { cardIds: string[] }) {
    const tileStyle = useTileStyle();
    const chosenCardId = useStepRun((state) => cardIds.find((cardId) => cardId === state.chosenRewardCardId));

    function renderOptions(size: Size) {
        const tileWidth = getOptionWidth(size, cardIds.length, tileStyle);
        return (
            <View className="absolute inset-0 flex-row flex-wrap content-center justify-center" style={{ gap: GAP }}>
                {cardIds.map((cardId) => (
                    <RewardButton key={cardId} cardId={cardId} tileWidth={tileWidth} />
                ))}
            </View>
        );
    }

    function renderChoice({ width, height }: Size, cardId: string) {
        const otherCardIds = cardIds.filter((otherCardId) => otherCardId !== cardId);
        const reservedLength = otherCardIds.length > 0 ? MIN_TILE_WIDTH + GAP : 0;
        const isRow = width > height;
        const tileBox = isRow ? { width: width - reservedLength, height } : { width, height: height - reservedLength };

        return (
            <View
                className={`absolute inset-0 items-center justify-center ${isRow ? "flex-row" : ""}`}
                style={{ gap: GAP }}
            >
                <RewardButton
                    key={cardId}
                    cardId={cardId}
                    tileWidth={getFittingTileWidth(tileBox, tileStyle)}
                    isChosen
                />
                <View className={isRow ? "" : "flex-row"} style={{ gap: GAP }}>
                    {otherCardIds.map((otherCardId) => (
                        <RewardButton key={otherCardId} cardId={otherCardId} />
                    ))}
                </View>
            </View>
        );
    }

    return (
        <MeasuredView className="min-h-[136px] flex-1">
            {(size) => (chosenCardId === undefined ? renderOptions(size) : renderChoice(size, chosenCardId))}
        </MeasuredView>
    );
}
