import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { showToast } from "@/components/dialog/ToastHost";
import { UserError, type UserErrorCode } from "@/models/userError";
import { logFailure } from "@/services/logger";
import type { Linking } from "@/services/types";

const PERMISSION_ERROR_CODES: UserErrorCode[] = ["microphoneDenied", "cameraDenied", "albumDenied"];

/** A denied permission gets a dialog with a link to the system settings. Every other error gets a toast. */
export function useErrorReporter(linking: Linking): (error: unknown) => void {
    const { t } = useTranslation();
    const { showConfirmation } = useDialogs();

    return function reportError(error) {
        if (!(error instanceof UserError)) {
            logFailure("action", error);
            showToast(t("errors.unexpected"));
        } else if (PERMISSION_ERROR_CODES.includes(error.code)) {
            showConfirmation({
                title: t(`errors.${error.code}`),
                message: t("errors.permissionReason"),
                confirmLabel: t("common.openSystemSettings"),
                onConfirm: () => linking.openSystemSettings().catch(reportError),
            });
        } else {
            showToast(t(`errors.${error.code}`));
        }
    };
}
