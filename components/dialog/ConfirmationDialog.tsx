import { useEffect, useState } from "react";
import { DialogButtons } from "./DialogButtons";
import { DialogFrame } from "./DialogFrame";

export interface ConfirmationOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    /** Disables the confirm button at first, so that a double tap on the previous dialog cannot pass this one. */
    confirmDelayMs?: number;
    onConfirm: () => void;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
    onClose: (action?: () => void) => void;
}

export function ConfirmationDialog({
    title,
    message,
    confirmDelayMs,
    onConfirm,
    onClose,
    ...buttonProps
}: ConfirmationDialogProps) {
    const [isConfirmDisabled, setIsConfirmDisabled] = useState(confirmDelayMs !== undefined);

    useEffect(() => {
        if (confirmDelayMs === undefined) return;
        const timer = setTimeout(() => setIsConfirmDisabled(false), confirmDelayMs);
        return () => clearTimeout(timer);
    }, [confirmDelayMs]);

    return (
        <DialogFrame title={title} message={message} onCancel={() => onClose()}>
            <DialogButtons
                {...buttonProps}
                isConfirmDisabled={isConfirmDisabled}
                onConfirm={() => onClose(onConfirm)}
                onCancel={() => onClose()}
            />
        </DialogFrame>
    );
}
