import type { BottomTabBarButtonProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSetting, useStores } from "@/hooks/useStores";
import { UserError } from "@/models/userError";

/** Pushes the editor over the tabs, so that a draft cannot be left by switching tabs. */
export function CreateTabButton({ role, style, children }: BottomTabBarButtonProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { actions, reportError } = useStores();
    const isLocked = useSetting("cardEditLock");

    function openEditor(): void {
        if (isLocked) return reportError(new UserError("cardEditLocked"));
        actions.resetStepRun();
        navigation.navigate("CardEditor");
    }

    return (
        <Pressable
            role={role}
            aria-label={t("common.tabs.create")}
            aria-disabled={isLocked}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t("common.tabs.create")}
            onPress={openEditor}
            className="flex-1 active:opacity-60"
        >
            <View style={[style, isLocked && { opacity: 0.35 }]}>{children}</View>
        </Pressable>
    );
}
