import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { CardGrid } from "@/components/card/CardGrid";
import type { CardCallbacks } from "@/components/card/CardGridCell";
import { CardSearchBar } from "@/components/card/CardSearchBar";
import { PageTabs } from "@/components/card/PageTabs";
import type { ScrollControl } from "@/components/drag/scrollControl";
import { AppText } from "@/components/text/AppText";
import type { CardListLayout } from "./editLayout";
import { HorizontalCardList } from "./HorizontalCardList";
import type { CardPickerState } from "./useCardPicker";

interface CardPickerProps extends Pick<CardCallbacks, "onCardPress"> {
    picker: CardPickerState;
    layout: CardListLayout;
    scrollControl: ScrollControl;
    draggedCardId?: string;
}

function CardList({ picker: { cardIds, query, isFiltered }, layout, ...otherProps }: CardPickerProps) {
    const { t } = useTranslation();
    const { grid, tileWidth, blockSize } = layout;
    const listProps = { ...otherProps, cardIds, searchQuery: query ?? undefined };

    // An EmptyState is taller than a list with one row.
    if (cardIds.length === 0) {
        return (
            <AppText color="secondaryText" className="m-auto px-4 text-center">
                {t(isFiltered ? "gallery.noMatchTitle" : "common.emptyPageTitle")}
            </AppText>
        );
    }

    return blockSize === null ? (
        <CardGrid gridKey="steps-edit" width={grid.rect.width} columnCount={grid.columnCount} {...listProps} />
    ) : (
        <HorizontalCardList grid={grid} tileWidth={tileWidth} blockSize={blockSize} {...listProps} />
    );
}

/** The page tabs or the search bar, and the cards that can be added. */
export function CardPicker(props: CardPickerProps) {
    const { t } = useTranslation();
    const { pages, selectedIndex, selectPage, query, setQuery, isFiltered } = props.picker;
    const { width, height } = props.layout.grid.rect;

    return (
        <View style={{ width }}>
            {query === null ? (
                <View className="flex-row">
                    <View className="flex-1">
                        <PageTabs pages={pages} selectedIndex={selectedIndex} onPageSelect={selectPage} />
                    </View>
                    <View className="justify-center border-b border-separator bg-surface pr-1">
                        <IconButton label={t("gallery.searchCards")} icon="search" onPress={() => setQuery("")} />
                    </View>
                </View>
            ) : (
                <CardSearchBar query={query} onQueryChange={setQuery} onClose={() => setQuery(null)} />
            )}
            {/* The key resets the offset and the measured cells for another page, a search or a width. */}
            <View key={`${isFiltered ? "search" : selectedIndex}/${width}`} style={{ height }}>
                <CardList {...props} />
            </View>
        </View>
    );
}
