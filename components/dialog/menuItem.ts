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

/** Exposes a menu's items to VoiceOver and TalkBack as the actions of a control. */
export function getAccessibilityActionProps(items: MenuItem[]) {
    return {
        accessibilityActions: items.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            items.find((item) => item.label === nativeEvent.actionName)?.onPress(),
    };
}
