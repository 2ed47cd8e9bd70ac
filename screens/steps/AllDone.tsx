import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/text/AppText";
import { DoneMark } from "./DoneMark";
import { Rewards } from "./Rewards";
import { useIsShortLayout } from "./useIsShortLayout";

export function AllDone({ rewardCardIds, onRestart }: { rewardCardIds: string[]; onRestart: () => void }) {
    const { t } = useTranslation();
    const isShort = useIsShortLayout();
    const hasRewards = rewardCardIds.length > 0;
    const isTitleCompact = hasRewards || isShort;

    const title = (
        <View className={`shrink items-center justify-center gap-3 ${isTitleCompact ? "flex-row" : ""}`}>
            <DoneMark size={isTitleCompact ? 44 : 112} />
            <AppText role="heading" variant={isTitleCompact ? "title2" : "largeTitle"} className="shrink text-center">
                {t("steps.allDone")}
            </AppText>
        </View>
    );
    const restartButton = (
        <Button
            label={t("steps.restart")}
            icon="refresh"
            variant={hasRewards ? "tinted" : "filled"}
            size="large"
            className="min-w-40 self-center"
            onPress={onRestart}
        />
    );

    if (isShort && hasRewards) {
        return (
            <ScrollView contentContainerClassName="grow gap-2 px-4 py-2">
                <View className="flex-row items-center justify-between gap-2">
                    {title}
                    {restartButton}
                </View>
                <Rewards cardIds={rewardCardIds} />
            </ScrollView>
        );
    }

    return (
        <ScrollView contentContainerClassName={`grow justify-center px-4 py-2 ${hasRewards ? "gap-3" : "gap-6"}`}>
            {title}
            {hasRewards && <Rewards cardIds={rewardCardIds} />}
            {restartButton}
        </ScrollView>
    );
}
