import { EMPTY_CARD_CONTENT, type CardContent } from "@/models/card";
import { assertCardExists, deleteCard, setCardVoice, updateStepSetContent, upsertCard } from "@/models/database";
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

/** A call with the same arguments as a pending call, as after a double tap, returns the pending promise. */
function deduplicateCalls<Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) {
    const pendingResults = new Map<string, Promise<Result>>();

    return (...args: Args): Promise<Result> => {
        const key = JSON.stringify(args);
        const result = pendingResults.get(key) ?? action(...args).finally(() => pendingResults.delete(key));
        pendingResults.set(key, result);
        return result;
    };
}

/** When an action is refused or fails, the reason is reported and the draft files remain usable. */
export function createCardActions({ services }: StoreContext, applyChange: ApplyChange, persistence: Persistence) {
    const { crypto } = services;

    function saveCard({ cardId, content, pageIds, appendToStepSetId }: CardDraft): Promise<boolean> {
        const id = cardId ?? crypto.createUuid();
        return persistence.commitDraftFiles([{ ...content, id }], (resolvePaths) =>
            applyChange((previous, timestamp) => {
                if (cardId !== null) assertCardExists(previous, cardId);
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
    }

    function saveVoice(cardId: string, voicePath: string): Promise<boolean> {
        const draft = { ...EMPTY_CARD_CONTENT, id: cardId, voicePath };
        return persistence.commitDraftFiles([draft], (resolvePaths) =>
            applyChange((database, timestamp) =>
                setCardVoice(database, cardId, resolvePaths(draft).voicePath, timestamp),
            ),
        );
    }

    async function saveManual(name: string, contents: CardContent[]): Promise<string | null> {
        const drafts = contents.map((content) => ({ ...content, id: crypto.createUuid() }));
        const manual = { name, stepSetId: crypto.createUuid(), pageId: crypto.createUuid() };
        const isSaved = await persistence.commitDraftFiles(drafts, (resolvePaths) =>
            applyChange((database, timestamp) =>
                addManual(database, { ...manual, cards: drafts.map(resolvePaths) }, timestamp),
            ),
        );
        return isSaved ? manual.stepSetId : null;
    }

    return {
        saveCard: deduplicateCalls(saveCard),
        saveVoice: deduplicateCalls(saveVoice),
        /** Creates the cards, a page and a step set in one write. Resolves to the step set's id, or to null. */
        saveManual: deduplicateCalls(saveManual),
        deleteCard: (cardId: string) => applyChange((database, timestamp) => deleteCard(database, cardId, timestamp)),
    };
}
