import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getFittingTileWidth, getTileMetrics } from "@/components/card/tileMetrics";
import { useTileStyle } from "@/components/card/useTileStyle";
import { MeasuredView, type Size } from "@/components/layout/MeasuredView";
import { AppText } from "@/components/text/AppText";
import { useCard, useSetting, useStepRun } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { GUTTER } from "@/theme/metrics";
import { CardViewerButton } from "./CardViewerButton";
import { StepCard } from "./StepCard";
import { MAX_CONTROL_FONT_SCALE, MIN_TILE_WIDTH, STEP_SIDE_WIDTH, TIMER_HEIGHT } from "./stepMetrics";
import type { StepsLayoutProps } from "./stepsLayoutProps";
import { StepTimer } from "./StepTimer";

/** Leaves room for the "Now" badge, which overlaps the tile's top edge. */
const VERTICAL_MARGIN = 10;
const BADGE_GAP = 6;

interface FocusedStepProps extends StepsLayoutProps {
    showsNowBadge?: boolean;
}

/** The focused step as one large card, with its timer. On its own it is the "One step" layout. */
export function FocusedStep({ cardIds, showsTimer, showsNowBadge }: FocusedStepProps) {
    const { t } = useTranslation();
    const tileStyle = useTileStyle();
    const cardLanguage = useSetting("cardLanguage");
    const index = useStepRun(({ run }) => run.focusedIndex);
    const card = useCard(cardIds[index]);

    function renderCard(size: Size) {
        if (!card) return null;

        const tileBox = {
            width: size.width - 2 * GUTTER,
            height: size.height - 2 * VERTICAL_MARGIN - (showsTimer ? TIMER_HEIGHT : 0),
        };
        const width = Math.max(MIN_TILE_WIDTH, getFittingTileWidth(tileBox, tileStyle));
        const pictureBottom = tileStyle.textPosition === "bottom" ? getTileMetrics(width, tileStyle).nameHeight : 0;
        // The close-up button and the badge are beside the tile where there is room, and otherwise on it.
        const sideWidth = (size.width - width) / 2;
        const hasSideRoom = sideWidth >= STEP_SIDE_WIDTH;
        const badgePosition = hasSideRoom
            ? { top: GUTTER, right: sideWidth + width + BADGE_GAP }
            : { top: -VERTICAL_MARGIN };
        const buttonPosition = hasSideRoom
            ? { top: 0, right: sideWidth - STEP_SIDE_WIDTH }
            : { bottom: pictureBottom, right: sideWidth };

        return (
            <View className="absolute inset-0 items-center justify-center">
                <View className="items-center self-stretch">
                    <StepCard
                        card={card}
                        index={index}
                        label={t("steps.nowStep", { name: getCardName(card, cardLanguage) })}
                        width={width}
                        swipeTestID="focused-step"
                        showsPlayback
                    />
                    {showsNowBadge && (
                        <View
                            aria-hidden
                            className="pointer-events-none absolute rounded-full bg-accent px-3 py-0.5"
                            style={badgePosition}
                        >
                            <AppText variant="headline" color="white" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                {t("steps.now")}
                            </AppText>
                        </View>
                    )}
                    <View className="absolute" style={buttonPosition}>
                        <CardViewerButton cardId={card.id} />
                    </View>
                </View>
                {showsTimer && (
                    <View className="min-w-48" style={{ width }}>
                        <StepTimer />
                    </View>
                )}
            </View>
        );
    }

    return <MeasuredView>{renderCard}</MeasuredView>;
}
