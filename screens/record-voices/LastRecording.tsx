import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { PlayVoiceButton } from "@/components/recorder/PlayVoiceButton";
import { AppText } from "@/components/text/AppText";
import { useCard, useSetting } from "@/hooks/useStores";
import { getCardName } from "@/models/card";

interface LastRecordingProps {
    /** Null before the first recording. The controls then show disabled, so that the Record button never moves. */
    cardId: string | null;
    isDisabled: boolean;
    onRecordAgain: () => void;
}

export function LastRecording({ cardId, isDisabled, onRecordAgain }: LastRecordingProps) {
    const { t } = useTranslation();
    const card = useCard(cardId);
    const cardLanguage = useSetting("cardLanguage");
    const areControlsDisabled = isDisabled || !card;

    return (
        <View className="gap-2 rounded-group bg-surface p-3">
            <AppText variant="subhead" color="secondaryText" numberOfLines={1} className="px-1">
                {card
                    ? t("recordVoices.saved", { name: getCardName(card, cardLanguage) })
                    : t("recordVoices.nothingSaved")}
            </AppText>
            <View className="flex-row items-center gap-3">
                <PlayVoiceButton voicePath={card?.voicePath ?? null} isDisabled={areControlsDisabled} />
                <Button
                    label={t("recordVoices.recordAgain")}
                    icon="refresh"
                    variant="tinted"
                    isDisabled={areControlsDisabled}
                    className="flex-1"
                    onPress={onRecordAgain}
                />
            </View>
        </View>
    );
}
