import { useTranslation } from "react-i18next";
import { usePageDialogs } from "@/components/dialog/usePageDialogs";
import { useDatabase, useStores } from "@/hooks/useStores";
import { ListManager } from "./ListManager";

export function PageManagerScreen() {
    const { t } = useTranslation();
    const { managerActions } = useStores();
    const pages = useDatabase((database) => database.pages);
    const { promptAddPage, promptRenamePage, confirmDeletePage } = usePageDialogs(managerActions);

    return (
        <ListManager
            title={t("common.pages")}
            items={pages}
            onAdd={promptAddPage}
            onRename={promptRenamePage}
            onMove={managerActions.movePage}
            onDelete={confirmDeletePage}
        />
    );
}
