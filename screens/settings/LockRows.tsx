import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useActions, useSetting } from "@/hooks/useStores";
import { LinkRow, SwitchRow } from "./SettingsRows";

export function LockRows() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { updatePreferences, disableSettingsLock } = useActions();
    const cardEditLock = useSetting("cardEditLock");
    const stepsEditLock = useSetting("stepsEditLock");
    const settingsLock = useSetting("settingsLock");

    function promptNewPasscode(): void {
        navigation.navigate("SetPasscode", { locksEverything: false });
    }

    return (
        <>
            <SwitchRow
                label={t("settings.cardEditLock")}
                icon="lock-closed"
                isOn={cardEditLock}
                onChange={(isOn) => updatePreferences({ cardEditLock: isOn })}
            />
            <SwitchRow
                label={t("settings.stepsEditLock")}
                icon="lock-closed"
                isOn={stepsEditLock}
                onChange={(isOn) => updatePreferences({ stepsEditLock: isOn })}
            />
            <SwitchRow
                label={t("settings.settingsLock")}
                icon="keypad"
                isOn={settingsLock}
                onChange={(isOn) => (isOn ? promptNewPasscode() : disableSettingsLock())}
            />
            {settingsLock && <LinkRow label={t("settings.changePasscode")} icon="key" onPress={promptNewPasscode} />}
            <LinkRow
                label={t("settings.lockEverything.title")}
                icon="shield-checkmark"
                onPress={() => navigation.navigate("LockEverything")}
            />
        </>
    );
}
