import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { UNFILED_PAGE_ID, type Page } from "@/models/page";
import { selectUnfiledCardIds } from "@/stores/selectors";
import { useDatabase } from "./useStores";

/** Returns the pages, followed by Unfiled while it has cards. */
export function usePagesWithUnfiled(): Page[] {
    const { t } = useTranslation();
    const pages = useDatabase((database) => database.pages);
    const cards = useDatabase((database) => database.cards);

    return useMemo(() => {
        const cardIds = selectUnfiledCardIds({ cards, pages });
        if (cardIds.length === 0) return pages;
        return [...pages, { id: UNFILED_PAGE_ID, name: t("common.unfiled"), order: pages.length, cardIds }];
    }, [cards, pages, t]);
}
