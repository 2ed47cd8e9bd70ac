import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { FormScreen } from "@/components/layout/FormScreen";
import { FormGroup } from "@/components/list/FormGroup";
import { AppText } from "@/components/text/AppText";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useSetting } from "@/hooks/useStores";
import { InfoRow } from "./InfoRow";
import { useLockEverything } from "./useLockEverything";

export function LockEverythingScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const lockEverything = useLockEverything();
    const hasPasscode = useSetting("settingsLock");

    const confirmLocks = useSinglePress(() => {
        if (hasPasscode) lockEverything();
        else navigation.navigate("SetPasscode", { locksEverything: true });
    });

    return (
        <FormScreen title={t("settings.lockEverything.title")}>
            <View className="items-center gap-3 pt-2">
                <Icon name="shield-checkmark" size={56} />
                <AppText className="text-center">{t("settings.lockEverything.message")}</AppText>
            </View>
            <Button
                label={t("settings.lockEverything.confirm")}
                icon="lock-closed"
                className="mb-3"
                onPress={confirmLocks}
            />
            <FormGroup title={t("settings.lockEverything.systemLockTitle")}>
                <InfoRow
                    title={t("settings.lockEverything.guidedAccessTitle")}
                    message={t("settings.lockEverything.guidedAccessMessage")}
                />
                <InfoRow
                    title={t("settings.lockEverything.appPinningTitle")}
                    message={t("settings.lockEverything.appPinningMessage")}
                />
            </FormGroup>
        </FormScreen>
    );
}
