import { createContext, Fragment, useContext, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { createStore, useStore } from "zustand";
import { ConfirmationDialog, type ConfirmationOptions } from "./ConfirmationDialog";
import { MenuDialog, type MenuOptions } from "./MenuDialog";
import { NamePromptDialog, type NamePromptOptions } from "./NamePromptDialog";

interface DialogState {
    /** Increases whenever a dialog opens or closes. */
    dialogId: number;
    element: ReactNode;
}

function createDialogs() {
    const dialogStore = createStore<DialogState>(() => ({ dialogId: 0, element: null }));

    function closeDialog(): void {
        dialogStore.setState(({ dialogId }) => ({ dialogId: dialogId + 1, element: null }));
    }

    /** Replaces the open dialog. `onClose` works once, so a double tap on a button runs one action. */
    function showDialog(renderDialog: (onClose: (action?: () => void) => void) => ReactNode): void {
        const dialogId = dialogStore.getState().dialogId + 1;
        const element = renderDialog((action) => {
            if (dialogStore.getState().dialogId !== dialogId) return;
            closeDialog();
            action?.();
        });
        Keyboard.dismiss();
        dialogStore.setState({ dialogId, element });
    }

    return {
        dialogStore,
        closeDialog,
        showConfirmation: (options: ConfirmationOptions) =>
            showDialog((onClose) => <ConfirmationDialog {...options} onClose={onClose} />),
        showNamePrompt: (options: NamePromptOptions) =>
            showDialog((onClose) => <NamePromptDialog {...options} onClose={onClose} />),
        showMenu: (options: MenuOptions) => showDialog((onClose) => <MenuDialog {...options} onClose={onClose} />),
    };
}

export type Dialogs = ReturnType<typeof createDialogs>;

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
    const dialogs = useContext(DialogsContext);
    if (!dialogs) throw new Error("useDialogs: DialogsContext has no provider");
    return dialogs;
}

/** Dialogs are views above the app, not native modals, which would cover toasts and block the camera from opening. */
export function DialogProvider({ children }: { children: ReactNode }) {
    const [dialogs] = useState(createDialogs);
    const { dialogId, element } = useStore(dialogs.dialogStore);

    return (
        <DialogsContext value={dialogs}>
            <View className="flex-1">
                <View className="flex-1" collapsable={false} aria-hidden={element !== null}>
                    {children}
                </View>
                <Fragment key={dialogId}>{element}</Fragment>
            </View>
        </DialogsContext>
    );
}
