import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useSetting } from "@/hooks/useStores";
import { useStepSetNavigation } from "./useStepSetNavigation";

/** `children` are further buttons that create a step set. The steps edit lock hides them too. */
export function NoStepSets({ children }: { children?: ReactNode }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLocked = useSetting("stepsEditLock");
    const { showNewStepSet } = useStepSetNavigation();
    const isWideLayout = useIsWideLayout();

    return (
        <EmptyState
            icon="footsteps-outline"
            title={t("savedSteps.emptyTitle")}
            message={t(isLocked ? "savedSteps.emptyLockedMessage" : "savedSteps.emptyMessage")}
        >
            {!isLocked && (
                <>
                    <View className={`gap-3 ${isWideLayout ? "flex-row" : ""}`}>
                        <Button
                            label={t("savedSteps.readyMade")}
                            icon="sparkles-outline"
                            className="shrink grow"
                            onPress={() => navigation.navigate("Templates")}
                        />
                        <Button
                            label={t("savedSteps.new")}
                            icon="add"
                            variant="tinted"
                            className="shrink grow"
                            onPress={showNewStepSet}
                        />
                    </View>
                    {children}
                </>
            )}
        </EmptyState>
    );
}
