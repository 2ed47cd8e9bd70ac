import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Screen } from "@/components/layout/Screen";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { TalkBoard } from "./TalkBoard";

/** The Talk grid over Steps. The run continues underneath. */
export function SayScreen() {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();

    return (
        <Screen background="surface" insetEdges={["top", "bottom"]}>
            <View className="flex-1 bg-background">
                <TalkBoard boardKey="say" />
            </View>
            <View className="items-center border-t border-separator px-4 py-2">
                <Button
                    label={t("top.backToSteps")}
                    icon="footsteps"
                    size="large"
                    className="w-full max-w-form"
                    onPress={closeScreen}
                />
            </View>
        </Screen>
    );
}
