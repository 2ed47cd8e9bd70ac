import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardVisual } from "@/components/card/CardVisual";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { AppText } from "@/components/text/AppText";
import { useSetting } from "@/hooks/useStores";
import { getCardName, type Card } from "@/models/card";
import { CARD_FONT_FAMILY } from "@/theme/fonts";

interface CurrentCardProps {
    card: Card;
    cardNumber: number;
    cardCount: number;
}

/** Unlike a tile, it shows the name whatever the text position setting, because the supporter reads it aloud. */
export function CurrentCard({ card, cardNumber, cardCount }: CurrentCardProps) {
    const { t } = useTranslation();
    const cardLanguage = useSetting("cardLanguage");

    return (
        <View className="grow gap-2 rounded-group bg-surface p-4">
            <AppText variant="subhead" color="secondaryText" className="text-center">
                {t("recordVoices.progress", { cardNumber, cardCount })}
            </AppText>
            <MeasuredView className="min-h-24 grow">
                {({ width, height }) => (
                    <View className="absolute inset-0 items-center justify-center">
                        <CardVisual card={card} size={Math.min(width, height)} />
                    </View>
                )}
            </MeasuredView>
            <AppText
                role="heading"
                variant="title2"
                className="text-center"
                // The font file is already bold. Android would replace it with the system font at another weight.
                style={{ fontFamily: CARD_FONT_FAMILY, fontWeight: "normal" }}
            >
                {getCardName(card, cardLanguage)}
            </AppText>
        </View>
    );
}
