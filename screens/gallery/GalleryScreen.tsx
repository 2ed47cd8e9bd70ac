import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { CardGrid } from "@/components/card/CardGrid";
import { CardPager, getPageIndex } from "@/components/card/CardPager";
import { EmptyPage } from "@/components/card/EmptyPage";
import { PageTabs } from "@/components/card/PageTabs";
import { Screen } from "@/components/layout/Screen";
import { usePagesWithUnfiled } from "@/hooks/usePagesWithUnfiled";
import { useActions, useSession, useSetting } from "@/hooks/useStores";
import type { Card } from "@/models/card";
import type { Page } from "@/models/page";

export function GalleryScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { playCard, openGalleryPage } = useActions();
    const pages = usePagesWithUnfiled();
    const cardsPerRow = useSetting("cardsPerRow");
    const isLocked = useSetting("cardEditLock");
    const galleryPageId = useSession((session) => session.galleryPageId);
    const selectedIndex = getPageIndex(pages, galleryPageId);
    const pressedCardId = useSharedValue<string | null>(null);

    const speakCard = useCallback(
        (card: Card, tileKey: string) => {
            playCard(card, tileKey, { playsMovie: false });
            pressedCardId.set(card.id);
        },
        [playCard, pressedCardId],
    );

    const getCardActions = useCallback(
        (card: Card) => [
            { label: t("gallery.edit"), onPress: () => navigation.navigate("CardEditor", { cardId: card.id }) },
        ],
        [navigation, t],
    );

    const doubleTap = Gesture.Tap()
        .withTestId("card-double-tap")
        .enabled(!isLocked)
        .numberOfTaps(2)
        .runOnJS(true)
        .onStart(() => {
            const cardId = pressedCardId.get();
            if (cardId !== null) navigation.navigate("CardEditor", { cardId });
        });

    function renderPage({ id, cardIds }: Page, width: number) {
        if (cardIds.length === 0) return <EmptyPage canCreateCard={!isLocked} />;
        return (
            <CardGrid
                gridKey={`gallery/${id}`}
                cardIds={cardIds}
                width={width}
                columnCount={cardsPerRow}
                onCardPress={speakCard}
                getAccessibilityActions={isLocked ? undefined : getCardActions}
            />
        );
    }

    return (
        <Screen>
            <PageTabs pages={pages} selectedIndex={selectedIndex} onPageSelect={openGalleryPage} />
            <GestureDetector gesture={doubleTap} touchAction="pan-y">
                <View collapsable={false} className="flex-1">
                    <CardPager
                        pages={pages}
                        selectedIndex={selectedIndex}
                        onPageSelect={openGalleryPage}
                        renderPage={renderPage}
                    />
                </View>
            </GestureDetector>
        </Screen>
    );
}
