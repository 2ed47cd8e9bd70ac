import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { Icon } from "@/components/icon/Icon";
import { FormScreen } from "@/components/layout/FormScreen";
import { FormGroup } from "@/components/list/FormGroup";
import { ListHint } from "@/components/list/ListHint";
import { ListRow } from "@/components/list/ListRow";
import { AppText } from "@/components/text/AppText";
import { MAX_REWARD_COUNT } from "@/constants/limits";
import { useCardName } from "@/hooks/useCardName";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useActions } from "@/hooks/useStores";
import { getCoverCardId, type StepSet } from "@/models/stepSet";
import { useStepSet } from "./useStepSet";

const THUMBNAIL_SIZE = 64;

function CoverGroup({ stepSet }: { stepSet: StepSet }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { setStepSetContent } = useActions();
    const coverCardId = getCoverCardId(stepSet);
    const coverName = useCardName(coverCardId);

    return (
        <View>
            <FormGroup title={t("savedSteps.options.cover")}>
                <ListRow
                    label={t("savedSteps.options.chooseCover")}
                    value={coverName}
                    leading={<CardThumbnail cardId={coverCardId} size={THUMBNAIL_SIZE} />}
                    trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
                    onPress={() =>
                        navigation.navigate("StepSetCardPicker", { stepSetId: stepSet.id, purpose: "cover" })
                    }
                />
                {stepSet.coverCardId !== null && (
                    <ListRow
                        label={t("savedSteps.options.useFirstCard")}
                        labelColor="accent"
                        onPress={() => setStepSetContent(stepSet.id, { coverCardId: null })}
                    />
                )}
            </FormGroup>
            <ListHint text={t("savedSteps.options.coverHint")} />
        </View>
    );
}

function RewardRow({ cardId, onRemove }: { cardId: string; onRemove: (cardId: string) => void }) {
    const { t } = useTranslation();
    const name = useCardName(cardId);

    return (
        <View className="flex-row items-center gap-3 border-b border-separator py-2 pl-4 pr-1">
            <CardThumbnail cardId={cardId} size={THUMBNAIL_SIZE} />
            <AppText className="flex-1">{name}</AppText>
            <IconButton
                label={t("savedSteps.options.removeReward", { name })}
                icon="remove-circle"
                color="danger"
                onPress={() => onRemove(cardId)}
            />
        </View>
    );
}

function RewardGroup({ stepSet: { id: stepSetId, rewardCardIds } }: { stepSet: StepSet }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { setStepSetContent } = useActions();

    // The next row moves under the finger, so a double tap would remove two rewards.
    const removeReward = useSinglePress((cardId: string) =>
        setStepSetContent(stepSetId, { rewardCardIds: rewardCardIds.filter((id) => id !== cardId) }),
    );

    return (
        <View>
            <FormGroup title={t("savedSteps.options.rewards")}>
                {rewardCardIds.map((cardId) => (
                    <RewardRow key={cardId} cardId={cardId} onRemove={removeReward} />
                ))}
                {rewardCardIds.length < MAX_REWARD_COUNT && (
                    <ListRow
                        label={t("savedSteps.options.addReward")}
                        labelColor="accent"
                        leading={<Icon name="add-circle" />}
                        onPress={() => navigation.navigate("StepSetCardPicker", { stepSetId, purpose: "reward" })}
                    />
                )}
            </FormGroup>
            <ListHint text={t("savedSteps.options.rewardsHint", { maxCount: MAX_REWARD_COUNT })} />
        </View>
    );
}

export function StepSetOptionsScreen({ route }: StaticScreenProps<ReactNavigation.RootParamList["StepSetOptions"]>) {
    const { t } = useTranslation();
    const stepSet = useStepSet(route.params.stepSetId);

    return (
        <FormScreen title={t("savedSteps.options.title")}>
            {stepSet && (
                <>
                    <AppText role="heading" variant="title2" className="px-4">
                        {stepSet.name}
                    </AppText>
                    <CoverGroup stepSet={stepSet} />
                    <RewardGroup stepSet={stepSet} />
                </>
            )}
        </FormScreen>
    );
}
