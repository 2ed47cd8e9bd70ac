import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/button/Button";
import { RecordButton } from "@/components/recorder/RecordButton";
import { RecordingTime } from "@/components/recorder/RecordingTime";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCard, useSetting } from "@/hooks/useStores";
import { getCardName } from "@/models/card";
import { CurrentCard } from "./CurrentCard";
import { LastRecording } from "./LastRecording";
import { useRecordingQueue } from "./useRecordingQueue";

const RECORD_BUTTON_SIZE = 72;

interface RecordingQueueProps {
    cardIds: string[];
    onFinish: () => void;
}

export function RecordingQueue({ cardIds, onFinish }: RecordingQueueProps) {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const { recorder, currentCardId, lastRecordedCardId, showNextCard, repeatLastRecording } = useRecordingQueue(
        cardIds,
        onFinish,
    );
    const card = useCard(currentCardId);
    const cardLanguage = useSetting("cardLanguage");
    const isLandscape = width > height;
    const isIdle = recorder.status === "idle";

    // A screen reader that spoke during a recording would be recorded.
    useAnnouncement(card && isIdle ? getCardName(card, cardLanguage) : undefined);

    return (
        <ScrollView contentContainerClassName="grow items-center p-4">
            <View className={`w-full grow gap-3 ${isLandscape ? "flex-row" : "max-w-form"}`}>
                <View className={isLandscape ? "flex-1" : "grow"}>
                    {card && (
                        <CurrentCard card={card} cardNumber={cardIds.indexOf(card.id) + 1} cardCount={cardIds.length} />
                    )}
                </View>
                <View className={`justify-center gap-3 ${isLandscape ? "flex-1" : ""}`}>
                    <View className="items-center gap-2 rounded-group bg-surface py-3">
                        {recorder.status === "recording" ? (
                            <RecordingTime />
                        ) : (
                            <AppText color="secondaryText" className="px-3 text-center">
                                {t("recordVoices.hint")}
                            </AppText>
                        )}
                        <View className="flex-row items-center self-stretch">
                            <View className="flex-1" />
                            <RecordButton recorder={recorder} size={RECORD_BUTTON_SIZE} />
                            <View className="flex-1">
                                <Button
                                    label={t("recordVoices.skip")}
                                    variant="plain"
                                    isDisabled={!isIdle}
                                    onPress={showNextCard}
                                />
                            </View>
                        </View>
                    </View>
                    <LastRecording
                        cardId={lastRecordedCardId}
                        isDisabled={!isIdle}
                        onRecordAgain={repeatLastRecording}
                    />
                </View>
            </View>
        </ScrollView>
    );
}
