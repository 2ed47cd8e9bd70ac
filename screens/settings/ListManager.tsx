import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { HeaderButton } from "@/components/button/HeaderButton";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { getAccessibilityActionProps, getMoveItems, type MenuItem } from "@/components/dialog/menuItem";
import { SortableList } from "@/components/drag/SortableList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListHint } from "@/components/list/ListHint";
import { AppText } from "@/components/text/AppText";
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

/** Adds, renames, reorders and deletes pages or step sets. */
export function ListManager<Item extends Page | StepSet>(props: ListManagerProps<Item>) {
    const { title, items, emptyState, onAdd, onRename, onMove, onDelete } = props;
    const { t } = useTranslation();
    const { showMenu } = useDialogs();

    function getMenuItems(item: Item, index: number): MenuItem[] {
        return [
            { label: t("common.rename"), icon: "pencil-outline", onPress: () => onRename(item) },
            ...getMoveItems(t, index, index === items.length - 1, (toIndex) => onMove(index, toIndex)),
            { label: t("common.delete"), icon: "trash-outline", isDestructive: true, onPress: () => onDelete(item) },
        ];
    }

    function renderRow(item: Item, index: number) {
        const menuItems = getMenuItems(item, index);
        const cardCountText = t("common.cardCount", { count: item.cardIds.length });

        return (
            <Pressable
                role="button"
                aria-label={`${item.name}, ${cardCountText}`}
                {...getAccessibilityActionProps(menuItems)}
                onPress={() => showMenu({ title: item.name, items: menuItems })}
                className="flex-1 flex-row items-center gap-3 pl-4 active:opacity-60"
            >
                <AppText numberOfLines={2} className="flex-1">
                    {item.name}
                </AppText>
                <AppText variant="subhead" color="secondaryText" numberOfLines={2} className="max-w-[40%]">
                    {cardCountText}
                </AppText>
            </Pressable>
        );
    }

    return (
        <Screen background="surface">
            <ScreenHeader
                title={title}
                left={<BackButton />}
                right={<HeaderButton label={t("common.add")} isPrimary onPress={onAdd} />}
            />
            {items.length === 0 ? (
                emptyState
            ) : (
                <View className="w-full max-w-form flex-1 self-center">
                    <ListHint text={t("settings.managerHint")} />
                    <SortableList items={items} getKey={(item) => item.id} renderRow={renderRow} onMove={onMove} />
                </View>
            )}
        </Screen>
    );
}
