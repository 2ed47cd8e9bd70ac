import { useDeferredValue, useMemo } from "react";
import { searchCards } from "@/models/card";
import { useDatabase } from "./useStores";

/** Returns the ids of the cards on any page whose name matches, or null while `query` is null or blank. */
export function useMatchingCardIds(query: string | null): string[] | null {
    const cards = useDatabase((database) => database.cards);
    // Typing stays responsive while the results render.
    const deferredQuery = useDeferredValue(query?.trim());

    return useMemo(
        () => (deferredQuery ? searchCards(cards, deferredQuery).map((card) => card.id) : null),
        [cards, deferredQuery],
    );
}
