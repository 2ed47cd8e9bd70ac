import { useTranslation } from "react-i18next";
import { MAX_PAGE_NAME_LENGTH } from "@/constants/limits";
import { useStores } from "@/hooks/useStores";
import type { Page } from "@/models/page";
import { UserError } from "@/models/userError";
import type { Stores } from "@/stores/createStores";
import { useDialogs } from "./DialogProvider";

type PageActions = Pick<Stores["actions"], "addPage" | "renamePage" | "deletePage">;

/** `actions` decides which lock applies: Gallery passes the stores' `actions`, and Settings `managerActions`. */
export function usePageDialogs(actions: PageActions) {
    const { t } = useTranslation();
    const { databaseStore, reportError } = useStores();
    const { showConfirmation, showNamePrompt } = useDialogs();

    function promptAddPage(onAdded?: (pageId: string) => void): void {
        showNamePrompt({
            title: t("pageMenu.addPage"),
            confirmLabel: t("common.add"),
            maxLength: MAX_PAGE_NAME_LENGTH,
            onSubmit: (name) => {
                const pageId = actions.addPage(name);
                if (pageId !== null) onAdded?.(pageId);
            },
        });
    }

    function promptRenamePage(page: Page): void {
        showNamePrompt({
            title: t("pageMenu.renamePage"),
            confirmLabel: t("common.save"),
            initialName: page.name,
            maxLength: MAX_PAGE_NAME_LENGTH,
            onSubmit: (name) => actions.renamePage(page.id, name),
        });
    }

    function confirmDeletePage(page: Page): void {
        // `deletePage` would refuse, so there is nothing to confirm.
        if (databaseStore.getState().pages.length === 1) return reportError(new UserError("lastPage"));

        showConfirmation({
            title: t("pageMenu.deleteTitle", { name: page.name }),
            message: t("pageMenu.deleteMessage"),
            confirmLabel: t("common.delete"),
            isDestructive: true,
            onConfirm: () => actions.deletePage(page.id),
        });
    }

    return { promptAddPage, promptRenamePage, confirmDeletePage };
}
