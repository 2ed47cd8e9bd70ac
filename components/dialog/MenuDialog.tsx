import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { ListRow } from "@/components/list/ListRow";
import { DialogFrame } from "./DialogFrame";
import type { MenuItem } from "./menuItem";

export interface MenuOptions {
    title: string;
    message?: string;
    items: MenuItem[];
}

interface MenuDialogProps extends MenuOptions {
    onClose: (action?: () => void) => void;
}

export function MenuDialog({ title, message, items, onClose }: MenuDialogProps) {
    const { t } = useTranslation();

    return (
        <DialogFrame isSheet title={title} message={message} onCancel={() => onClose()}>
            <View className="border-t border-separator">
                {items.map(({ label, icon, isDestructive, isSelected, onPress }, index) => (
                    <ListRow
                        key={index}
                        role={isSelected === undefined ? "button" : "radio"}
                        aria-checked={isSelected}
                        label={label}
                        labelColor={isDestructive ? "danger" : "text"}
                        leading={icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "accent"} />}
                        trailing={isSelected && <Icon name="checkmark" size={22} />}
                        onPress={() => onClose(onPress)}
                    />
                ))}
            </View>
            <Button label={t("common.cancel")} variant="plain" className="my-1" onPress={() => onClose()} />
        </DialogFrame>
    );
}
