import { EMPTY_CARD_CONTENT } from "@/models/card";

export const TIMESTAMP = "2027-01-01T00:00:00.000Z";

/** Builds a silent photo card whose id and English name are both `name`. */
export function buildCard(name, overrides = {}) {
    return {
        ...EMPTY_CARD_CONTENT,
        id: name,
        nameByLang: { en: name },
        visualType: "photo",
        visualPath: `media/${name}-1.jpg`,
        thumbnailPath: `media/${name}-2.jpg`,
        isSeed: false,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        ...overrides,
    };
}

export function buildVoicedCard(name, overrides = {}) {
    return buildCard(name, { voicePath: `media/${name}-3.m4a`, ...overrides });
}

export function buildMovieCard(name, overrides = {}) {
    return buildCard(name, { visualType: "movie", visualPath: `media/${name}-1.mp4`, ...overrides });
}

/** Builds "Card 1" to "Card <cardCount>". */
export function buildCards(cardCount) {
    return Array.from({ length: cardCount }, (_, index) => buildVoicedCard(`Card ${index + 1}`));
}

export function buildPage(name, cardIds = []) {
    return { id: name, name, order: 0, cardIds };
}

export function buildStepSet(name, cardIds = [], overrides = {}) {
    return {
        id: name,
        name,
        order: 0,
        cardIds,
        coverCardId: null,
        rewardCardIds: [],
        updatedAt: TIMESTAMP,
        ...overrides,
    };
}

/** Without `pages`, every card is on one page, "My cards". */
export function buildDatabase({ cards = [], pages = [buildPage("My cards", getIds(cards))], stepSets = [] } = {}) {
    return {
        cards,
        pages: pages.map((page, order) => ({ ...page, order })),
        stepSets: stepSets.map((stepSet, order) => ({ ...stepSet, order })),
    };
}

/** Returns the text of a stored value or a snapshot that holds `data`. */
export function serializeCopy(data, revision = 1) {
    return JSON.stringify({ schemaVersion: 1, revision, data });
}

export function getIds(records) {
    return records.map((record) => record.id);
}
