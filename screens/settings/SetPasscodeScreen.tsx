import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HeaderButton } from "@/components/button/HeaderButton";
import { showToast } from "@/components/dialog/ToastHost";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { PasscodeForm } from "@/components/passcode/PasscodeForm";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useActions } from "@/hooks/useStores";
import { useLockEverything } from "./useLockEverything";

export function SetPasscodeScreen({ route }: StaticScreenProps<ReactNavigation.RootParamList["SetPasscode"]>) {
    const { t } = useTranslation();
    const { enableSettingsLock } = useActions();
    const closeScreen = useCloseScreen();
    const lockEverything = useLockEverything();
    const [firstEntry, setFirstEntry] = useState<string | null>(null);
    useAnnouncement(firstEntry === null ? undefined : t("passcode.repeatTitle"));

    async function savePasscode(passcode: string): Promise<void> {
        if (!(await enableSettingsLock(passcode))) return;
        if (route.params.locksEverything) return lockEverything();
        showToast(t("passcode.saved"));
        closeScreen();
    }

    async function submitEntry(entry: string): Promise<string | null> {
        if (firstEntry === null) {
            setFirstEntry(entry);
            return null;
        }
        if (entry !== firstEntry) {
            setFirstEntry(null);
            return t("passcode.mismatch");
        }
        await savePasscode(entry);
        return null;
    }

    return (
        <Screen background="surface">
            <ScreenHeader
                title={t("passcode.title")}
                left={<HeaderButton label={t("common.cancel")} onPress={closeScreen} />}
            />
            <PasscodeForm
                title={t(firstEntry === null ? "passcode.chooseTitle" : "passcode.repeatTitle")}
                message={t("passcode.reinstallWarning")}
                onSubmit={submitEntry}
            />
        </Screen>
    );
}
