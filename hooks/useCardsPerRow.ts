import { useDeferredValue } from "react";
import { useSetting } from "./useStores";

/** Deferred, so that Settings shows a change before the grids of the hidden tabs lay out again. */
export function useCardsPerRow(): number {
    return useDeferredValue(useSetting("cardsPerRow"));
}
