import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormScreen } from "@/components/layout/FormScreen";
import { FormGroup } from "@/components/list/FormGroup";
import { AppText } from "@/components/text/AppText";
import { version } from "@/package.json";
import { InfoRow } from "./InfoRow";

export function AboutScreen() {
    const { t } = useTranslation();

    return (
        <FormScreen title={t("about.title")}>
            <View className="items-center py-2">
                <AppText variant="largeTitle">{t("common.appName")}</AppText>
                <AppText variant="subhead" color="secondaryText">
                    {t("about.version", { version })}
                </AppText>
            </View>
            <FormGroup title={t("about.privacy")}>
                <InfoRow title={t("about.noCollectionTitle")} message={t("about.noCollectionMessage")} />
                <InfoRow title={t("about.noBackupTitle")} message={t("about.noBackupMessage")} />
            </FormGroup>
            <FormGroup title={t("about.credits")}>
                <InfoRow title="OpenMoji" message={t("about.picturesCredit")} />
                <InfoRow title="M PLUS Rounded 1c" message={t("about.fontCredit")} />
                <InfoRow title="Ionicons" message={t("about.iconsCredit")} />
                <InfoRow title="Emojibase" message={t("about.keywordsCredit")} />
            </FormGroup>
        </FormScreen>
    );
}
