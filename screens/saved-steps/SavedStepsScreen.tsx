import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { HeaderButton } from "@/components/button/HeaderButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useDatabase, useSetting } from "@/hooks/useStores";
import { NoStepSets } from "./NoStepSets";
import { StepSetList } from "./StepSetList";
import { useStepSetNavigation } from "./useStepSetNavigation";

export function SavedStepsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { showNewStepSet } = useStepSetNavigation();
    const hasStepSets = useDatabase((database) => database.stepSets.length > 0);
    const stepsEditLock = useSetting("stepsEditLock");
    const cardEditLock = useSetting("cardEditLock");
    const isWideLayout = useIsWideLayout();

    // The empty state has its own buttons.
    const showsAddButtons = hasStepSets && !stepsEditLock;
    const photosButton = !cardEditLock && (
        <Button
            label={t("savedSteps.fromPhotos")}
            icon="camera-outline"
            variant="tinted"
            className="shrink grow"
            onPress={() => navigation.navigate("StepsFromPhotos")}
        />
    );

    return (
        <Screen background="surface">
            <ScreenHeader
                title={t("savedSteps.title")}
                left={<HeaderButton label={t("common.close")} onPress={closeScreen} />}
                right={
                    showsAddButtons && <HeaderButton label={t("savedSteps.new")} isPrimary onPress={showNewStepSet} />
                }
            />
            <View className="w-full max-w-form flex-1 self-center">
                {hasStepSets ? <StepSetList /> : <NoStepSets>{photosButton}</NoStepSets>}
            </View>
            {showsAddButtons && (
                <View className="items-center border-t border-separator">
                    <View className={`w-full max-w-form gap-3 px-4 py-3 ${isWideLayout ? "flex-row" : ""}`}>
                        <Button
                            label={t("savedSteps.readyMade")}
                            icon="sparkles-outline"
                            variant="tinted"
                            className="shrink grow"
                            onPress={() => navigation.navigate("Templates")}
                        />
                        {photosButton}
                    </View>
                </View>
            )}
        </Screen>
    );
}
