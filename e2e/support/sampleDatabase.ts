import { STARTER_CARDS } from "@/constants/starterCards";
import { STEP_SET_TEMPLATES } from "@/constants/stepSetTemplates";
import type { Card } from "@/models/card";
import type { Database } from "@/models/database";
import type { Language } from "@/models/language";
import { createSeedCard } from "@/models/seed";
import { getStarterCard } from "@/models/stepSetTemplate";

const TIMESTAMP = "2027-01-01T00:00:00.000Z";
const REWARD_STARTER_IDS = ["play", "book", "go-out"];

/** These cards of the "Get dressed" step set have no voice, so that Record voices has a queue. */
const SILENT_STARTER_IDS = ["shirt", "trousers", "socks"];

const PAGES = [
    { nameByLang: { en: "Words", ja: "ことば" }, starterCards: STARTER_CARDS.slice(0, 12) },
    { nameByLang: { en: "Bathroom", ja: "せんめんじょ" }, starterCards: STARTER_CARDS.slice(12, 32) },
    { nameByLang: { en: "Every day", ja: "まいにち" }, starterCards: STARTER_CARDS.slice(32) },
];

function getCardId(starterId: string): string {
    return getStarterCard(starterId).cardId;
}

function createCards(): Card[] {
    return STARTER_CARDS.map((starterCard) => ({
        ...createSeedCard(starterCard, TIMESTAMP),
        voicePath: SILENT_STARTER_IDS.includes(starterCard.id) ? null : `media/${starterCard.cardId}-1.m4a`,
    }));
}

/** The starter cards with voices on three pages, and one step set for each template. "Wash hands" is the first. */
export function createSampleDatabase(language: Language): Database {
    return {
        cards: createCards(),
        pages: PAGES.map(({ nameByLang, starterCards }, order) => ({
            id: nameByLang.en,
            name: nameByLang[language],
            order,
            cardIds: starterCards.map((starterCard) => starterCard.cardId),
        })),
        stepSets: STEP_SET_TEMPLATES.map(({ nameByLang, starterIds, coverStarterId }, order) => ({
            id: nameByLang.en,
            name: nameByLang[language],
            order,
            cardIds: starterIds.map(getCardId),
            coverCardId: getCardId(coverStarterId),
            rewardCardIds: REWARD_STARTER_IDS.map(getCardId),
            updatedAt: TIMESTAMP,
        })),
    };
}
