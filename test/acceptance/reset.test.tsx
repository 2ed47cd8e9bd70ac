import { STARTER_CARDS } from "@/constants/starterCards";
import { getIds } from "@/test/helpers/builders";
import { pickFromAlbum, recordVoice, saveCard } from "@/test/helpers/cardEditor";
import { openTab, typeText } from "@/test/helpers/interactions";
import { readStoredData, renderApp } from "@/test/helpers/renderApp";
import { confirmReset } from "@/test/helpers/settings";

async function createPhotoCard(services, name) {
    await openTab("Create a card");
    await typeText("Name", name);
    await pickFromAlbum(services);
    await recordVoice();
    await saveCard(services);
}

describe("check 11: database reset", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp();
        await createPhotoCard(services, "Grandma");
        await createPhotoCard(services, "School bus");
        expect(await services.fileStore.listFiles("media")).toHaveLength(6);
        await openTab("Settings");
    });

    it("leaves only the seed cards", async () => {
        await confirmReset();
        const { cards } = await readStoredData(services, "database");
        expect(getIds(cards)).toEqual(STARTER_CARDS.map((card) => card.cardId));
    });

    it("deletes the custom media files", async () => {
        await confirmReset();
        expect(await services.fileStore.listFiles("media")).toEqual([]);
    });
});
