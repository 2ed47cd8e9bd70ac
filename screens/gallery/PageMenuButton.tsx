import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { useDialogs } from "@/components/dialog/DialogProvider";
import type { MenuItem } from "@/components/dialog/menuItem";
import { usePageDialogs } from "@/components/dialog/usePageDialogs";
import { useActions } from "@/hooks/useStores";
import { UNFILED_PAGE_ID } from "@/models/page";
import { useGalleryPages } from "./useGalleryPages";

export function PageMenuButton({ onOrganize }: { onOrganize: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const actions = useActions();
    const { page } = useGalleryPages();
    const { showMenu } = useDialogs();
    const { promptAddPage, promptRenamePage, confirmDeletePage } = usePageDialogs(actions);

    function showPageMenu(): void {
        if (!page) return;
        const { cardIds } = page;
        const cardItems: MenuItem[] = [
            { label: t("gallery.organizeCards"), icon: "move", onPress: onOrganize },
            {
                label: t("recordVoices.title"),
                icon: "mic-outline",
                onPress: () => navigation.navigate("RecordVoices", { cardIds }),
            },
        ];
        const storedPageItems: MenuItem[] = [
            { label: t("pageMenu.renamePage"), icon: "pencil", onPress: () => promptRenamePage(page) },
            {
                label: t("pageMenu.deletePage"),
                icon: "trash-outline",
                isDestructive: true,
                onPress: () => confirmDeletePage(page),
            },
        ];

        showMenu({
            title: page.name,
            items: [
                ...(cardIds.length > 0 ? cardItems : []),
                { label: t("pageMenu.addPage"), icon: "add", onPress: () => promptAddPage(actions.openGalleryPage) },
                ...(page.id === UNFILED_PAGE_ID ? [] : storedPageItems),
            ],
        });
    }

    return (
        <IconButton label={t("gallery.pageMenu")} icon="ellipsis-horizontal-circle-outline" onPress={showPageMenu} />
    );
}
