import { STARTER_CARDS, STARTER_PAGE, type StarterCard } from "@/constants/starterCards";
import { EMPTY_CARD_CONTENT, getBundledImagePath, type Card } from "./card";
import type { Database } from "./database";
import type { Language } from "./language";
import type { Page } from "./page";

export function createSeedCard(starterCard: StarterCard, createdAt: string): Card {
    return {
        ...EMPTY_CARD_CONTENT,
        id: starterCard.cardId,
        nameByLang: { en: starterCard.en, ja: starterCard.ja },
        visualType: "photo",
        visualPath: getBundledImagePath(starterCard.id),
        timerSeconds: starterCard.timerSeconds ?? null,
        isSeed: true,
        createdAt,
        updatedAt: createdAt,
    };
}

export function createStarterPage(language: Language, cardIds: string[]): Page {
    return { id: STARTER_PAGE.pageId, name: STARTER_PAGE[language], order: 0, cardIds };
}

/** `language` selects the name of the first page. */
export function createSeedDatabase(language: Language, createdAt: string): Database {
    const cards = STARTER_CARDS.map((starterCard) => createSeedCard(starterCard, createdAt));
    const cardIds = cards.map((card) => card.id);
    return { cards, pages: [createStarterPage(language, cardIds)], stepSets: [] };
}
