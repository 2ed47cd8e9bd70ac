import { useTranslation } from "react-i18next";
import { BackButton } from "@/components/button/BackButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { PasscodePrompt } from "@/components/passcode/PasscodePrompt";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useStores } from "@/hooks/useStores";
import { openHelpPage } from "./useOpenHelp";

/** Verifies the passcode for Help only. Settings stays locked. */
export function HelpPasscodeScreen() {
    const { t } = useTranslation();
    const stores = useStores();
    const closeScreen = useCloseScreen();

    async function submitPasscode(passcode: string): Promise<boolean> {
        if (!(await stores.actions.verifyPasscode(passcode))) return false;
        closeScreen();
        await openHelpPage(stores);
        return true;
    }

    return (
        <Screen background="surface">
            <ScreenHeader title={t("top.help")} left={<BackButton />} />
            <PasscodePrompt message={t("passcode.helpMessage")} onSubmit={submitPasscode} />
        </Screen>
    );
}
