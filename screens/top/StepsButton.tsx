import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useOpenStepSet } from "@/hooks/useStores";

const PREVIEW_CARD_COUNT = 3;
const PREVIEW_GAP = 12;
const HORIZONTAL_PADDING = 24;

interface StepsButtonProps {
    width: number;
    onPress: () => void;
}

/** Shows the open step set's name and first pictures, so that a non-reader knows what it opens. */
export function StepsButton({ width, onPress }: StepsButtonProps) {
    const { t } = useTranslation();
    const stepSet = useOpenStepSet();
    const subtitle = stepSet?.name ?? t("top.stepsHint");
    const previewCardIds = stepSet?.cardIds.slice(0, PREVIEW_CARD_COUNT) ?? [];
    const previewSize = Math.floor((width - 2 * HORIZONTAL_PADDING + PREVIEW_GAP) / PREVIEW_CARD_COUNT - PREVIEW_GAP);

    return (
        <Pressable
            role="button"
            aria-label={`${t("top.steps")}, ${subtitle}`}
            onPress={onPress}
            className="grow justify-center gap-5 rounded-sheet bg-accent py-5 active:opacity-80"
            style={{ width, maxWidth: width, paddingHorizontal: HORIZONTAL_PADDING }}
        >
            <View className="flex-row items-center gap-4">
                <Icon name="footsteps" size={52} color="white" />
                <View className="flex-1">
                    <AppText variant="largeTitle" color="white">
                        {t("top.steps")}
                    </AppText>
                    <AppText color="white">{subtitle}</AppText>
                </View>
            </View>
            {previewCardIds.length > 0 && (
                <View className="flex-row" style={{ gap: PREVIEW_GAP }}>
                    {previewCardIds.map((cardId, index) => (
                        <CardThumbnail key={index} cardId={cardId} size={previewSize} className="bg-surface" />
                    ))}
                </View>
            )}
        </Pressable>
    );
}
