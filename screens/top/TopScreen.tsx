import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { GUTTER } from "@/theme/metrics";
import { StepsButton } from "./StepsButton";
import { TopButton } from "./TopButton";
import { useOpenHelp } from "./useOpenHelp";

const LANDSCAPE_STEPS_WIDTH_RATIO = 0.55;

export function TopScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openHelp = useOpenHelp();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();

    const isLandscape = width > height;
    const contentWidth = width - insets.left - insets.right - 2 * GUTTER;

    return (
        <Screen insetEdges={["top"]}>
            <ScrollView contentContainerClassName="grow gap-3 p-4" alwaysBounceVertical={false}>
                <AppText role="heading" variant="largeTitle">
                    {t("common.appName")}
                </AppText>
                <View className={`grow gap-4 ${isLandscape ? "flex-row" : "flex-col"}`}>
                    <StepsButton
                        width={isLandscape ? contentWidth * LANDSCAPE_STEPS_WIDTH_RATIO : contentWidth}
                        onPress={() => navigation.navigate("Steps")}
                    />
                    <View className={`grow gap-4 ${isLandscape ? "basis-2/5" : ""}`}>
                        <TopButton
                            label={t("common.tabs.gallery")}
                            icon="images"
                            onPress={() => navigation.navigate("Gallery")}
                        />
                        <TopButton label={t("top.help")} icon="help-circle" onPress={openHelp} />
                    </View>
                </View>
            </ScrollView>
        </Screen>
    );
}
