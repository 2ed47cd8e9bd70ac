import { findCard, type Database } from "./database";

/** Lists the cards among `cardIds` that have no voice, each once, in the order of their first occurrence. */
export function listSilentCardIds(database: Database, cardIds: string[]): string[] {
    return [...new Set(cardIds)].filter((cardId) => findCard(database, cardId)?.voicePath === null);
}
