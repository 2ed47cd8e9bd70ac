import { STARTER_CARDS, STARTER_PAGE, type StarterCard } from "@/constants/starterCards";
import type { StepSetTemplate } from "@/constants/stepSetTemplates";
import { findCard, type Database } from "./database";
import type { Language } from "./language";
import { addCardToPage } from "./page";
import { createSeedCard } from "./seed";
import { addStepSet } from "./stepSet";

export function getStarterCard(starterId: string): StarterCard {
    const starterCard = STARTER_CARDS.find(({ id }) => id === starterId);
    if (!starterCard) throw new Error(`getStarterCard: starterId "${starterId}" is not in STARTER_CARDS`);
    return starterCard;
}

/** A restored card returns to the starter page, or is unfiled when that page was deleted. */
function restoreStarterCard(database: Database, starterCard: StarterCard, createdAt: string): Database {
    if (findCard(database, starterCard.cardId)) return database;
    return {
        ...database,
        cards: [...database.cards, createSeedCard(starterCard, createdAt)],
        pages: addCardToPage(database.pages, starterCard.cardId, STARTER_PAGE.pageId),
    };
}

export function createStepSetFromTemplate(
    database: Database,
    template: StepSetTemplate,
    { stepSetId, language, createdAt }: { stepSetId: string; language: Language; createdAt: string },
): Database {
    const cover = getStarterCard(template.coverStarterId);
    const steps = template.starterIds.map(getStarterCard);

    let restoredDatabase = database;
    for (const starterCard of [...steps, cover]) {
        restoredDatabase = restoreStarterCard(restoredDatabase, starterCard, createdAt);
    }

    const stepSets = addStepSet(database.stepSets, {
        id: stepSetId,
        name: template.nameByLang[language],
        cardIds: steps.map((step) => step.cardId),
        coverCardId: cover.cardId,
        updatedAt: createdAt,
    });
    return { ...restoredDatabase, stepSets };
}
