import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { Screen } from "@/components/layout/Screen";
import { PasscodePrompt } from "@/components/passcode/PasscodePrompt";
import { useActions, useSession, useSetting } from "@/hooks/useStores";

/** While Settings is locked, `children` are unmounted, so no route and no Back button can reach them. */
export function SettingsGate({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const { unlockSettings, relockSettings } = useActions();
    const { closeDialog } = useDialogs();
    const isFocused = useIsFocused();
    const isUnlocked = useSession((session) => session.isSettingsUnlocked);
    const isLocked = useSetting("settingsLock") && !isUnlocked;

    // The cleanup runs on leaving Settings, and also when the error screen unmounts it.
    useLayoutEffect(() => {
        if (isFocused) return relockSettings;
    }, [isFocused, relockSettings]);

    // Going to the background relocks Settings. A dialog that Settings opened would stay above the prompt.
    useLayoutEffect(() => {
        if (isLocked && isFocused) closeDialog();
    }, [isLocked, isFocused, closeDialog]);

    if (!isLocked) return children;

    return (
        <Screen background="surface" insetEdges={["top"]}>
            {/* Unmounting the prompt discards a partly entered passcode and stops the countdown. */}
            {isFocused && <PasscodePrompt message={t("passcode.settingsMessage")} onSubmit={unlockSettings} />}
        </Screen>
    );
}
