import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { HeaderButton } from "@/components/button/HeaderButton";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { getAccessibilityActionProps, type MenuItem } from "@/components/dialog/menuItem";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListRow } from "@/components/list/ListRow";
import type { Page } from "@/models/page";
import type { StepSet } from "@/models/stepSet";

interface ListManagerProps<Item> {
    title: string;
    items: Item[];
    emptyState?: ReactNode;
    onAdd: () => void;
    onRename: (item: Item) => void;
    onMove: (fromIndex: number, toIndex: number) => void;
    onDelete: (item: Item) => void;
}

export function ListManager<Item extends Page | StepSet>(props: ListManagerProps<Item>) {
    const { title, items, emptyState, onAdd, onRename, onMove, onDelete } = props;
    const { t } = useTranslation();
    const { showMenu } = useDialogs();

    function getMenuItems(item: Item): MenuItem[] {
        const index = item.order;
        const menuItems: MenuItem[] = [
            { label: t("common.rename"), icon: "pencil-outline", onPress: () => onRename(item) },
        ];
        if (index > 0) {
            menuItems.push({ label: t("common.moveUp"), icon: "arrow-up", onPress: () => onMove(index, index - 1) });
        }
        if (index < items.length - 1) {
            menuItems.push({
                label: t("common.moveDown"),
                icon: "arrow-down",
                onPress: () => onMove(index, index + 1),
            });
        }
        menuItems.push({
            label: t("common.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => onDelete(item),
        });
        return menuItems;
    }

    function renderRow({ item }: { item: Item }) {
        const menuItems = getMenuItems(item);
        return (
            <ListRow
                label={item.name}
                value={t("common.cardCount", { count: item.cardIds.length })}
                {...getAccessibilityActionProps(menuItems)}
                onPress={() => showMenu({ title: item.name, items: menuItems })}
            />
        );
    }

    return (
        <Screen>
            <ScreenHeader
                title={title}
                left={<BackButton />}
                right={<HeaderButton label={t("common.add")} isPrimary onPress={onAdd} />}
            />
            {items.length === 0 ? (
                emptyState
            ) : (
                <View className="w-full max-w-form flex-1 self-center">
                    <FlashList data={items} keyExtractor={(item) => item.id} renderItem={renderRow} />
                </View>
            )}
        </Screen>
    );
}
