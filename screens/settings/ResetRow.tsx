import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { showToast } from "@/components/dialog/ToastHost";
import { ListRow } from "@/components/list/ListRow";
import { useActions } from "@/hooks/useStores";
import { colors } from "@/theme/colors";
import { IconTile } from "./SettingsRows";

/** The final confirmation opens under the finger. Its button stays disabled for longer than a double tap takes. */
const FINAL_CONFIRM_DELAY_MS = 1000;

export function ResetRow() {
    const { t } = useTranslation();
    const { showConfirmation } = useDialogs();
    const { resetDatabase } = useActions();
    const [isResetting, setIsResetting] = useState(false);

    function showFirstConfirmation(): void {
        showConfirmation({
            title: t("settings.reset.firstTitle"),
            message: t("settings.reset.firstMessage"),
            confirmLabel: t("settings.reset.firstConfirm"),
            isDestructive: true,
            onConfirm: showFinalConfirmation,
        });
    }

    function showFinalConfirmation(): void {
        showConfirmation({
            title: t("settings.reset.finalTitle"),
            message: t("settings.reset.finalMessage"),
            confirmLabel: t("settings.reset.finalConfirm"),
            confirmDelayMs: FINAL_CONFIRM_DELAY_MS,
            isDestructive: true,
            onConfirm: runReset,
        });
    }

    async function runReset(): Promise<void> {
        setIsResetting(true);
        const isReset = await resetDatabase();
        setIsResetting(false);
        if (isReset) showToast(t("settings.reset.done"));
    }

    return (
        <ListRow
            label={t(isResetting ? "settings.reset.inProgress" : "settings.reset.label")}
            labelColor="danger"
            aria-busy={isResetting}
            disabled={isResetting}
            leading={<IconTile icon="trash" isDestructive />}
            trailing={isResetting && <ActivityIndicator aria-hidden color={colors.danger} />}
            onPress={showFirstConfirmation}
        />
    );
}
