import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardVisual } from "@/components/card/CardVisual";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { StepSetTemplate } from "@/constants/stepSetTemplates";
import { useCard, useSetting } from "@/hooks/useStores";
import { createSeedCard } from "@/models/seed";
import { getStarterCard } from "@/models/stepSetTemplate";

const COVER_SIZE = 72;
const STEP_PICTURE_SIZE = 44;

/** Shows the card that the template will use: the stored one, or the original when that was deleted. */
function StarterPicture({ starterId, size }: { starterId: string; size: number }) {
    const starterCard = getStarterCard(starterId);
    const storedCard = useCard(starterCard.cardId);

    return (
        <View className="rounded-card border border-separator p-1">
            <CardVisual card={storedCard ?? createSeedCard(starterCard, "")} size={size} />
        </View>
    );
}

interface TemplateButtonProps {
    template: StepSetTemplate;
    onPress: (template: StepSetTemplate) => void;
}

export function TemplateButton({ template, onPress }: TemplateButtonProps) {
    const { t } = useTranslation();
    const cardLanguage = useSetting("cardLanguage");
    const name = template.nameByLang[cardLanguage];

    return (
        <Pressable
            role="button"
            aria-label={name}
            accessibilityHint={t("common.cardCount", { count: template.starterIds.length })}
            onPress={() => onPress(template)}
            className="gap-3 rounded-group bg-surface p-4 active:opacity-60"
        >
            <View className="flex-row items-center gap-3">
                <StarterPicture starterId={template.coverStarterId} size={COVER_SIZE} />
                <AppText variant="title3" className="flex-1">
                    {name}
                </AppText>
                <Icon name="add-circle" size={32} />
            </View>
            <View className="flex-row flex-wrap gap-1">
                {template.starterIds.map((starterId, index) => (
                    <StarterPicture key={index} starterId={starterId} size={STEP_PICTURE_SIZE} />
                ))}
            </View>
        </Pressable>
    );
}
