import { DialogButtons } from "./DialogButtons";
import { DialogFrame } from "./DialogFrame";

export interface ConfirmationOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    /** Without it, the dialog is a message with one button. */
    onConfirm?: () => void;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
    onClose: (action?: () => void) => void;
}

export function ConfirmationDialog({ title, message, onConfirm, onClose, ...buttonProps }: ConfirmationDialogProps) {
    return (
        <DialogFrame title={title} message={message} onCancel={() => onClose()}>
            <DialogButtons
                {...buttonProps}
                onConfirm={() => onClose(onConfirm)}
                onCancel={onConfirm && (() => onClose())}
            />
        </DialogFrame>
    );
}
