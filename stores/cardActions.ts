import type { CardContent } from "@/models/card";
import { deleteCard, findCard, updateStepSetContent, upsertCard } from "@/models/database";
import { addManual } from "@/models/manual";
import { setCardPages } from "@/models/page";
import type { ApplyChange } from "./applyChange";
import type { Persistence } from "./persistence";
import type { StoreContext } from "./storeContext";

export interface CardDraft {
    /** Null creates a card. */
    cardId: string | null;
    /** Its paths may refer to draft files. */
    content: CardContent;
    pageIds: string[];
    /** A step set that receives the card as its last step, in the same write. */
    appendToStepSetId?: string;
}

/** When an action is refused or fails, the reason is reported and the draft files remain usable. */
export function createCardActions(context: StoreContext, applyChange: ApplyChange, persistence: Persistence) {
    const { services, databaseStore } = context;

    return {
        saveCard({ cardId, content, pageIds, appendToStepSetId }: CardDraft): Promise<boolean> {
            const id = cardId ?? services.crypto.createUuid();
            return persistence.commitDraftFiles([{ ...content, id }], (resolvePaths) =>
                applyChange((previous, timestamp) => {
                    const database = {
                        ...upsertCard(previous, id, resolvePaths(content), timestamp),
                        pages: setCardPages(previous.pages, id, pageIds),
                    };
                    if (appendToStepSetId === undefined) return database;
                    return updateStepSetContent(
                        database,
                        appendToStepSetId,
                        ({ cardIds }) => ({ cardIds: [...cardIds, id] }),
                        timestamp,
                    );
                }),
            );
        },

        async saveVoice(cardId: string, voicePath: string): Promise<boolean> {
            const card = findCard(databaseStore.getState(), cardId);
            if (!card) return false;
            const draft = { ...card, voicePath };
            return persistence.commitDraftFiles([draft], (resolvePaths) =>
                applyChange((database, timestamp) => upsertCard(database, cardId, resolvePaths(draft), timestamp)),
            );
        },

        /** Creates the cards, a page and a step set in one write. Resolves to the step set's id, or to null. */
        async saveManual(name: string, contents: CardContent[]): Promise<string | null> {
            const { createUuid } = services.crypto;
            const drafts = contents.map((content) => ({ ...content, id: createUuid() }));
            const stepSetId = createUuid();
            const isSaved = await persistence.commitDraftFiles(drafts, (resolvePaths) =>
                applyChange((database, timestamp) =>
                    addManual(
                        database,
                        { name, stepSetId, pageId: createUuid(), cards: drafts.map(resolvePaths) },
                        timestamp,
                    ),
                ),
            );
            return isSaved ? stepSetId : null;
        },

        deleteCard: (cardId: string) => applyChange((database, timestamp) => deleteCard(database, cardId, timestamp)),
    };
}
