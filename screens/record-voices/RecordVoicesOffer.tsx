import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { useDatabase, useOpenStepSet, useSetting } from "@/hooks/useStores";
import { listSilentCardIds } from "@/models/silentCards";

/** Steps from photos passes the id of the step set that it has just created. */
export type RecordVoicesOfferParams = { createdStepSetId: string } | undefined;

/** A bar in Steps that offers Record voices for a step set just made from photos. It does not block the steps. */
export function RecordVoicesOffer() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { params } = useRoute<RouteProp<{ Steps: RecordVoicesOfferParams }>>();
    const stepSet = useOpenStepSet();
    const isLocked = useSetting("cardEditLock");
    const [dismissedStepSetId, setDismissedStepSetId] = useState<string>();

    const isOffered = stepSet && stepSet.id === params?.createdStepSetId && stepSet.id !== dismissedStepSetId;
    const hasSilentCards = useDatabase(
        (database) => isOffered && listSilentCardIds(database, stepSet.cardIds).length > 0,
    );
    if (!isOffered || !hasSilentCards || isLocked) return null;

    return (
        <View className="flex-row items-center bg-accentTint pl-14 pr-2">
            <Button
                label={t("recordVoices.title")}
                icon="mic"
                variant="plain"
                className="flex-1"
                onPress={() => navigation.navigate("RecordVoices", { cardIds: stepSet.cardIds })}
            />
            <IconButton
                label={t("recordVoices.notNow")}
                icon="close"
                onPress={() => setDismissedStepSetId(stepSet.id)}
            />
        </View>
    );
}
