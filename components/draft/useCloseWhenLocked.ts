import { useEffect } from "react";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSetting, useStores } from "@/hooks/useStores";
import { UserError } from "@/models/userError";

const ERROR_CODES = { cardEditLock: "cardEditLocked", stepsEditLock: "stepsEditLocked" } as const;

/** Closes the screen and its dialog, and reports the reason, when `lock` is on. */
export function useCloseWhenLocked(lock: keyof typeof ERROR_CODES): void {
    const { reportError } = useStores();
    const { closeDialog } = useDialogs();
    const closeScreen = useCloseScreen();
    const isLocked = useSetting(lock);

    useEffect(() => {
        if (!isLocked) return;
        closeDialog();
        closeScreen();
        reportError(new UserError(ERROR_CODES[lock]));
    }, [lock, isLocked, closeDialog, closeScreen, reportError]);
}
