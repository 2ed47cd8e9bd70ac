import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "@/components/dialog/DialogProvider";
import type { MenuItem } from "@/components/dialog/menuItem";
import { showToast } from "@/components/dialog/ToastHost";
import { useStores } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import { UNFILED_PAGE_ID, type Page } from "@/models/page";

/** What Gallery does to a card, whether a drop, a menu or an accessibility action asks for it. The result is stable. */
export function useCardCommands() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { actions, databaseStore } = useStores();
    const { showMenu } = useDialogs();

    return useMemo(() => {
        // Translated once, because every tile lists its actions while the grid scrolls.
        const labels = {
            edit: t("gallery.edit"),
            moveEarlier: t("gallery.moveEarlier"),
            moveLater: t("gallery.moveLater"),
            moveToPage: t("gallery.moveToPage"),
            copyToPage: t("gallery.copyToPage"),
            removeFromPage: t("gallery.removeFromPage"),
        };

        function playCardTile(card: Card, tileKey: string): void {
            actions.playCard(card, tileKey, { playsMovie: false });
        }

        function editCard(cardId: string): void {
            navigation.navigate("CardEditor", { cardId });
        }

        function moveCard(cardId: string, fromPage: Page, toPage: Page): boolean {
            const isApplied = actions.moveCardToPage(cardId, fromPage.id, toPage.id);
            if (isApplied) showToast(t("gallery.moved", { name: toPage.name }));
            return isApplied;
        }

        function copyCard(cardId: string, toPage: Page): boolean {
            if (toPage.cardIds.includes(cardId)) {
                showToast(t("gallery.alreadyOnPage", { name: toPage.name }));
                return false;
            }
            const isApplied = actions.copyCardToPage(cardId, toPage.id);
            if (isApplied) showToast(t("gallery.copied", { name: toPage.name }));
            return isApplied;
        }

        function removeCard(cardId: string, page: Page): boolean {
            const isApplied = actions.removeCardFromPage(cardId, page.id);
            if (isApplied) showToast(t("gallery.removed", { name: page.name }));
            return isApplied;
        }

        function promptOtherPage(title: string, currentPage: Page, onSelect: (page: Page) => void): void {
            const otherPages = databaseStore.getState().pages.filter((page) => page.id !== currentPage.id);
            if (otherPages.length === 0) return showToast(t("gallery.noOtherPage"));
            showMenu({ title, items: otherPages.map((page) => ({ label: page.name, onPress: () => onSelect(page) })) });
        }

        function promptMoveCard(cardId: string, page: Page): void {
            promptOtherPage(labels.moveToPage, page, (toPage) => moveCard(cardId, page, toPage));
        }

        function promptCopyCard(cardId: string, page: Page): void {
            promptOtherPage(labels.copyToPage, page, (toPage) => copyCard(cardId, toPage));
        }

        function getEditItem(cardId: string): MenuItem {
            return { label: labels.edit, icon: "pencil", onPress: () => editCard(cardId) };
        }

        function getReorderItems(cardId: string, page: Page): MenuItem[] {
            const index = page.cardIds.indexOf(cardId);
            const moveBy = (step: number) => actions.moveCardWithinPage(page.id, index, index + step);
            const items: MenuItem[] = [];
            if (index > 0) items.push({ label: labels.moveEarlier, icon: "arrow-back", onPress: () => moveBy(-1) });
            if (index < page.cardIds.length - 1) {
                items.push({ label: labels.moveLater, icon: "arrow-forward", onPress: () => moveBy(1) });
            }
            return items;
        }

        function getMenuItems(cardId: string, page: Page): MenuItem[] {
            const moveItem: MenuItem = {
                label: labels.moveToPage,
                icon: "albums-outline",
                onPress: () => promptMoveCard(cardId, page),
            };
            // Unfiled is a filter: it has no order, and a card leaves it by being put on a page.
            if (page.id === UNFILED_PAGE_ID) return [getEditItem(cardId), moveItem];

            return [
                getEditItem(cardId),
                ...getReorderItems(cardId, page),
                moveItem,
                { label: labels.copyToPage, icon: "copy-outline", onPress: () => promptCopyCard(cardId, page) },
                {
                    label: labels.removeFromPage,
                    icon: "trash-outline",
                    isDestructive: true,
                    onPress: () => removeCard(cardId, page),
                },
            ];
        }

        return { playCardTile, editCard, moveCard, copyCard, removeCard, promptCopyCard, getEditItem, getMenuItems };
    }, [t, navigation, actions, databaseStore, showMenu]);
}
