import { useTranslation } from "react-i18next";
import { HeaderButton } from "@/components/button/HeaderButton";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useHardwareBack } from "@/hooks/useHardwareBack";

interface DraftHeaderProps {
    title: string;
    hasChanges: boolean;
    canCancel: boolean;
    canSave: boolean;
    onSave: () => void;
}

/** A form's Cancel and Save. With changes, Cancel and Android's Back ask before they close the screen. */
export function DraftHeader({ title, hasChanges, canCancel, canSave, onSave }: DraftHeaderProps) {
    const { t } = useTranslation();
    const { showConfirmation } = useDialogs();
    const closeScreen = useCloseScreen();

    function requestClose(): void {
        if (!canCancel) return;
        if (!hasChanges) return closeScreen();

        showConfirmation({
            title: t("cardEditor.discardTitle"),
            message: t("cardEditor.discardMessage"),
            confirmLabel: t("cardEditor.discard"),
            cancelLabel: t("cardEditor.keepEditing"),
            isDestructive: true,
            onConfirm: closeScreen,
        });
    }

    useHardwareBack(requestClose);

    return (
        <ScreenHeader
            title={title}
            left={<HeaderButton label={t("common.cancel")} isDisabled={!canCancel} onPress={requestClose} />}
            right={<HeaderButton label={t("common.save")} isPrimary isDisabled={!canSave} onPress={onSave} />}
        />
    );
}
