import { EMPTY_CARD_CONTENT } from "@/models/card";
import { createTemporaryFile } from "@/test/fakes/fakeServices";

export function pickMedia({ fileStore }, { extension = "jpg", ...overrides } = {}) {
    const temporaryUri = createTemporaryFile(fileStore, extension, "picked");
    return { type: "photo", temporaryUri, fileName: null, mimeType: null, durationMs: null, ...overrides };
}

export const importPhoto = (app) => app.actions.importVisual(pickMedia(app.device));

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
