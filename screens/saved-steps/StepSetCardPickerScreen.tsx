import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeaderButton } from "@/components/button/HeaderButton";
import { CardGrid } from "@/components/card/CardGrid";
import { SearchField } from "@/components/input/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { MeasuredView } from "@/components/layout/MeasuredView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useActions, useDatabase } from "@/hooks/useStores";
import { searchCards, type Card } from "@/models/card";
import { useStepSet } from "./useStepSet";

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 130;

type StepSetCardPickerProps = StaticScreenProps<ReactNavigation.RootParamList["StepSetCardPicker"]>;

export function StepSetCardPickerScreen({ route }: StepSetCardPickerProps) {
    const { stepSetId, purpose } = route.params;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { setStepSetContent } = useActions();
    const rewardCardIds = useStepSet(stepSetId)?.rewardCardIds;
    const cards = useDatabase((database) => database.cards);
    const [query, setQuery] = useState("");
    const cardIds = useMemo(() => searchCards(cards, query).map((card) => card.id), [cards, query]);

    const selectCard = useCallback(
        (card: Card) => {
            // The grid still takes taps while the screen slides away.
            if (!navigation.isFocused()) return;
            if (purpose === "cover") setStepSetContent(stepSetId, { coverCardId: card.id });
            else setStepSetContent(stepSetId, { rewardCardIds: [...new Set(rewardCardIds).add(card.id)] });
            closeScreen();
        },
        [closeScreen, navigation, purpose, rewardCardIds, setStepSetContent, stepSetId],
    );

    return (
        <Screen>
            <ScreenHeader
                title={t(purpose === "cover" ? "savedSteps.options.chooseCover" : "savedSteps.options.addReward")}
                left={<HeaderButton label={t("common.cancel")} onPress={closeScreen} />}
            />
            <View className="bg-surface px-4 py-2">
                <SearchField label={t("savedSteps.options.searchCards")} query={query} onQueryChange={setQuery} />
            </View>
            {cardIds.length === 0 ? (
                <EmptyState
                    icon="search-outline"
                    title={t("savedSteps.options.noCardsTitle")}
                    message={t("savedSteps.options.noCardsMessage")}
                />
            ) : (
                <MeasuredView>
                    {({ width }) => (
                        <CardGrid
                            gridKey="stepSetCardPicker"
                            cardIds={cardIds}
                            searchQuery={query}
                            width={width}
                            columnCount={Math.max(MIN_COLUMN_COUNT, Math.round(width / PREFERRED_COLUMN_WIDTH))}
                            onCardPress={selectCard}
                        />
                    )}
                </MeasuredView>
            )}
        </Screen>
    );
}
