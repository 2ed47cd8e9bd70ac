import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { CardTile } from "@/components/card/CardTile";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useSetting } from "@/hooks/useStores";
import { createCardContent, type CardFormValues } from "@/models/cardForm";
import { colors } from "@/theme/colors";
import type { CardFormControl } from "./useCardForm";

const PREVIEW_WIDTH = 168;
const WIDE_PREVIEW_WIDTH = 216;

interface CardPreviewProps {
    control: CardFormControl;
    isImporting: boolean;
}

export function CardPreview({ control, isImporting }: CardPreviewProps) {
    const { t } = useTranslation();
    const isWideLayout = useIsWideLayout();
    const cardLanguage = useSetting("cardLanguage");
    const card = useWatch({ control, compute: (values: CardFormValues) => createCardContent(values, cardLanguage) });

    return (
        <View className="items-center">
            <View
                accessible
                role="img"
                aria-label={t(isImporting ? "cardEditor.importing" : "cardEditor.preview")}
                aria-busy={isImporting}
            >
                <CardTile card={card} width={isWideLayout ? WIDE_PREVIEW_WIDTH : PREVIEW_WIDTH} />
                {card.text === "" && (
                    <View className="absolute inset-0 items-center justify-center">
                        <Icon name="image-outline" size={64} color="disabled" />
                    </View>
                )}
                {isImporting && (
                    <View className="absolute inset-0 items-center justify-center gap-3 rounded-card bg-surface p-2">
                        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
                        <AppText variant="subhead" color="secondaryText" className="text-center">
                            {t("cardEditor.importing")}
                        </AppText>
                    </View>
                )}
            </View>
        </View>
    );
}
