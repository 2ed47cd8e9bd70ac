import { getCardName } from "@/models/card";
import { useCard, useSetting } from "./useStores";

/** Returns the name in the card language, or undefined when no card has `cardId`. */
export function useCardName(cardId: string | null): string | undefined {
    const card = useCard(cardId);
    const cardLanguage = useSetting("cardLanguage");
    return card && getCardName(card, cardLanguage);
}
