import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDuration } from "@/models/duration";
import { PasscodeForm } from "./PasscodeForm";
import { useLockoutSeconds } from "./useLockoutSeconds";

interface PasscodePromptProps {
    message: string;
    /** Resolves to whether `passcode` was accepted. */
    onSubmit: (passcode: string) => Promise<boolean>;
}

/** Asks for the existing passcode, and shows the countdown during a lockout. */
export function PasscodePrompt({ message, onSubmit }: PasscodePromptProps) {
    const { t } = useTranslation();
    const lockoutSeconds = useLockoutSeconds();
    const isLockedOut = lockoutSeconds > 0;
    useAnnouncement(isLockedOut ? t("passcode.lockoutTitle") : undefined);

    return (
        <PasscodeForm
            // The key discards the last error message when the lockout ends.
            key={String(isLockedOut)}
            title={t(isLockedOut ? "passcode.lockoutTitle" : "passcode.enterTitle")}
            message={message}
            disabledMessage={
                isLockedOut ? t("passcode.lockoutCountdown", { duration: formatDuration(lockoutSeconds) }) : undefined
            }
            onSubmit={async (passcode) => ((await onSubmit(passcode)) ? null : t("passcode.wrong"))}
        />
    );
}
