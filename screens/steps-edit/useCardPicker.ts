import { useState } from "react";
import { getPageIndex } from "@/components/card/CardPager";
import { useMatchingCardIds } from "@/hooks/useMatchingCardIds";
import { usePagesWithUnfiled } from "@/hooks/usePagesWithUnfiled";
import { useActions, useSession } from "@/hooks/useStores";

/** Decides which cards are listed: the matches of a search, and otherwise those of the selected page. */
export function useCardPicker() {
    const { setLastViewedPage } = useActions();
    const pages = usePagesWithUnfiled();
    const pageId = useSession((session) => session.lastViewedPageId);
    const selectedIndex = getPageIndex(pages, pageId);
    // Null while the search bar is closed.
    const [query, setQuery] = useState<string | null>(null);
    const matchingCardIds = useMatchingCardIds(query);

    return {
        pages,
        selectedIndex,
        selectPage: setLastViewedPage,
        query,
        setQuery,
        isFiltered: matchingCardIds !== null,
        cardIds: matchingCardIds ?? pages[selectedIndex]?.cardIds ?? [],
    };
}

export type CardPickerState = ReturnType<typeof useCardPicker>;
