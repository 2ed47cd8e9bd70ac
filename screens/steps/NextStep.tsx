import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { getAccessibilityActionProps } from "@/components/dialog/menuItem";
import { LongPressView } from "@/components/gesture/LongPressView";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useActions, useCard, usePlayback, useSetting, useStepRun } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { getNextIndex } from "@/models/stepRun";
import { getStepTileKey } from "@/stores/stepRunStore";
import { CARD_FONT_FAMILY } from "@/theme/fonts";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";
import { useOpenCardViewer } from "./useOpenCardViewer";

interface NextStepProps {
    cardIds: string[];
    pictureSize: number;
    isColumn: boolean;
}

/** Previews the next unfinished step. A tap plays it without focusing it, which would hide the current step. */
export function NextStep({ cardIds, pictureSize, isColumn }: NextStepProps) {
    const { t } = useTranslation();
    const { playStep } = useActions();
    const openCardViewer = useOpenCardViewer();
    const cardLanguage = useSetting("cardLanguage");
    const isNameHidden = useSetting("textPosition") === "hidden";
    const index = useStepRun(({ run }) => getNextIndex(run, cardIds.length));
    const card = useCard(index === null ? null : cardIds[index]);
    const isHighlighted = usePlayback(
        (playback) => index !== null && playback.highlightedTileKey === getStepTileKey(index),
    );

    const name = card ? getCardName(card, cardLanguage) : t("steps.allDone");
    const label = t("steps.nextStep", { name });
    const frameClass = `min-h-16 items-center rounded-card p-2 ${isColumn ? "max-w-64 gap-1" : "flex-row gap-3"} ${isHighlighted ? "bg-accentTint" : "bg-surface"}`;
    const caption = (
        <View className={isColumn ? "items-center self-stretch" : "flex-1"}>
            <AppText variant="subhead" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {t("steps.next")}
            </AppText>
            {!isNameHidden && (
                <AppText
                    // In a row, a second line would change the height left for the current step.
                    numberOfLines={isColumn ? 2 : 1}
                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    className={isColumn ? "text-center" : ""}
                    style={{ fontFamily: CARD_FONT_FAMILY }}
                >
                    {name}
                </AppText>
            )}
        </View>
    );

    if (index === null || !card) {
        return (
            <View accessible role="img" aria-label={label} className={frameClass}>
                <View className="items-center justify-center" style={{ width: pictureSize, height: pictureSize }}>
                    <Icon name="flag" size={pictureSize / 2} color="success" />
                </View>
                {caption}
            </View>
        );
    }

    const openViewerAction = { label: t("steps.closeUp"), onPress: () => openCardViewer(card.id) };

    return (
        <LongPressView onLongPress={openViewerAction.onPress}>
            <Pressable
                role="button"
                aria-label={label}
                {...getAccessibilityActionProps([openViewerAction])}
                onPress={() => playStep(index, { playsMovie: false })}
                className={`active:opacity-60 ${frameClass}`}
            >
                <CardThumbnail cardId={card.id} size={pictureSize} className="bg-surface" />
                {caption}
            </Pressable>
        </LongPressView>
    );
}
