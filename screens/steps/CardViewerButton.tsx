import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { useOpenCardViewer } from "./useOpenCardViewer";

/** The circle is smaller than the touch target, so that it does not compete with the picture. */
export function CardViewerButton({ cardId }: { cardId: string }) {
    const { t } = useTranslation();
    const openCardViewer = useOpenCardViewer();

    return (
        <Pressable
            role="button"
            aria-label={t("steps.closeUp")}
            onPress={() => openCardViewer(cardId)}
            className="h-16 w-16 items-center justify-center active:opacity-60"
        >
            <View className="h-11 w-11 items-center justify-center rounded-full bg-accentTint">
                <Icon name="expand" size={22} />
            </View>
        </Pressable>
    );
}
