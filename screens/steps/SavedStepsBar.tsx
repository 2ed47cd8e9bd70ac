import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";

export function SavedStepsBar() {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Pressable
            role="button"
            aria-label={t("savedSteps.title")}
            onPress={() => navigation.navigate("SavedSteps")}
            className="min-h-12 flex-row items-center gap-2 border-t border-separator bg-surface px-4 active:opacity-60"
        >
            <Icon name="albums-outline" size={20} />
            <AppText color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="flex-1">
                {t("savedSteps.title")}
            </AppText>
            <Icon name="chevron-up" size={20} />
        </Pressable>
    );
}
