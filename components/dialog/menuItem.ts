import type { TFunction } from "i18next";
import type { AccessibilityActionEvent } from "react-native";
import type { IconName } from "@/components/icon/Icon";

export interface MenuItem {
    label: string;
    icon?: IconName;
    isDestructive?: boolean;
    /** Set on every item of a menu that chooses one value. */
    isSelected?: boolean;
    onPress: () => void;
}

/** Returns Move up and Move down, where they apply to the row at `index`. */
export function getMoveItems(
    t: TFunction,
    index: number,
    isLast: boolean,
    onMove: (toIndex: number) => void,
): MenuItem[] {
    const items: MenuItem[] = [];
    if (index > 0) items.push({ label: t("common.moveUp"), icon: "arrow-up", onPress: () => onMove(index - 1) });
    if (!isLast) items.push({ label: t("common.moveDown"), icon: "arrow-down", onPress: () => onMove(index + 1) });
    return items;
}

/** Exposes a menu's items to VoiceOver and TalkBack as the actions of a control. */
export function getAccessibilityActionProps(items: MenuItem[]) {
    return {
        accessibilityActions: items.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            items.find((item) => item.label === nativeEvent.actionName)?.onPress(),
    };
}
