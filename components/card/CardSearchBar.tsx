import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeaderButton } from "@/components/button/HeaderButton";
import { SearchField } from "@/components/input/SearchField";
import { usePageTabsHeight } from "./PageTabs";

const VERTICAL_PADDING = 6;

export function useSearchBarHeight(): number {
    return usePageTabsHeight() + 2 * VERTICAL_PADDING;
}

interface CardSearchBarProps {
    query: string;
    onQueryChange: (query: string) => void;
    onClose: () => void;
}

/** Replaces the page tabs during a search. */
export function CardSearchBar({ query, onQueryChange, onClose }: CardSearchBarProps) {
    const { t } = useTranslation();
    const height = useSearchBarHeight();

    return (
        <View className="flex-row items-center border-b border-separator bg-surface pl-4 pr-1" style={{ height }}>
            <View className="flex-1">
                <SearchField autoFocus label={t("gallery.searchCards")} query={query} onQueryChange={onQueryChange} />
            </View>
            <HeaderButton label={t("common.cancel")} onPress={onClose} />
        </View>
    );
}
