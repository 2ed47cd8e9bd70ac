import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useFontScale } from "@/hooks/useFontScale";
import { MAX_STEP_COUNT } from "@/constants/limits";
import { useSetting, useStores } from "@/hooks/useStores";
import type { StepSet } from "@/models/stepSet";
import { UserError } from "@/models/userError";

/** Three labels share the width of a phone, and the canvas needs the height. */
const MAX_FONT_SCALE = 1.3;
const BASE_HEIGHT = 60;

export function useActionBarHeight(): number {
    const fontScale = useFontScale(MAX_FONT_SCALE);
    return Math.ceil(BASE_HEIGHT * Math.max(1, fontScale));
}

function ActionButton({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            className="shrink grow flex-row items-center justify-center gap-1.5 rounded-card bg-accentTint px-2 active:opacity-60"
        >
            <Icon name={icon} size={18} />
            <AppText
                variant="footnote"
                color="accent"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={2}
                adjustsFontSizeToFit
                className="shrink font-semibold"
            >
                {label}
            </AppText>
        </Pressable>
    );
}

export function ActionBar({ stepSet: { id, cardIds } }: { stepSet: StepSet }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reportError } = useStores();
    const isCardEditLocked = useSetting("cardEditLock");
    const height = useActionBarHeight();

    function createCard(): void {
        // The editor would refuse only at Save, after the card was made.
        if (cardIds.length >= MAX_STEP_COUNT) reportError(new UserError("stepLimit"));
        else navigation.navigate("CardEditor", { appendToStepSetId: id });
    }

    return (
        <View className="flex-row gap-2 border-y border-separator bg-surface px-4 py-[5px]" style={{ height }}>
            {!isCardEditLocked && (
                <>
                    <ActionButton label={t("stepsEdit.newCard")} icon="add" onPress={createCard} />
                    <ActionButton
                        label={t("stepsEdit.recordVoices")}
                        icon="mic-outline"
                        onPress={() => navigation.navigate("RecordVoices", { cardIds })}
                    />
                </>
            )}
            <ActionButton
                label={t("savedSteps.options.title")}
                icon="gift-outline"
                onPress={() => navigation.navigate("StepSetOptions", { stepSetId: id })}
            />
        </View>
    );
}
