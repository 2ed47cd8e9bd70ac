import { EMPTY_CARD_CONTENT } from "@/models/card";
import { createTemporaryFile } from "@/test/fakes/fakeServices";
import { createPickedMedia } from "@/test/helpers/pickedMedia";

export const importPhoto = (app) => app.actions.importVisual(createPickedMedia(app.device));

export const importVoice = (app) => app.actions.importVoice(createTemporaryFile(app.device.fileStore, "m4a", "voice"));

/** Builds the draft of a new text card on the first page. */
export function buildDraft(app, name, content = {}) {
    return {
        cardId: null,
        content: { ...EMPTY_CARD_CONTENT, nameByLang: { en: name }, text: name, ...content },
        pageIds: [app.getDatabase().pages[0].id],
    };
}

export async function saveTextCard(app, name) {
    await app.actions.saveCard(buildDraft(app, name));
    await app.actions.flushWrites();
}
