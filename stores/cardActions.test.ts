import { buildDraft, importPhoto, importVoice } from "@/test/faults/drafts";
import { launchApp, waitForSave, waitUntilIdle } from "@/test/faults/harness";
import { findCardByName, getCardNames, listPaths, takeOperationsNamed } from "@/test/faults/queries";
import { selectUnfiledCardIds } from "./selectors";

describe("saveCard", () => {
    it("puts a new card last on its page", async () => {
        const app = await launchApp();

        await app.actions.saveCard(buildDraft(app, "Brush"));

        expect(app.getDatabase().pages[0].cardIds).toEqual(["Soap", "Towel", findCardByName(app, "Brush").id]);
    });

    it("leaves a card without pages unfiled", async () => {
        const app = await launchApp();

        await app.actions.saveCard({ ...buildDraft(app, "Soap"), cardId: "Soap", pageIds: [] });

        expect(selectUnfiledCardIds(app.getDatabase())).toEqual(["Soap"]);
    });

    it("appends the card to appendToStepSetId", async () => {
        const app = await launchApp();

        await app.actions.saveCard({ ...buildDraft(app, "Brush"), appendToStepSetId: "Wash" });

        expect(app.getDatabase().stepSets[0].cardIds.at(-1)).toBe(findCardByName(app, "Brush").id);
    });

    it("deletes the files that the card no longer refers to", async () => {
        const app = await launchApp();

        await app.actions.saveCard({ ...buildDraft(app, "Soap", { voicePath: "media/Soap-3.m4a" }), cardId: "Soap" });
        await waitForSave();

        expect(listPaths(app.device, "media").filter((path) => path.includes("Soap"))).toEqual(["media/Soap-3.m4a"]);
    });
});

describe("saveVoice", () => {
    it("moves the recording to media/<cardId>-<timestamp>.m4a", async () => {
        const app = await launchApp();

        await app.actions.saveVoice("Soap", await importVoice(app));

        expect(findCardByName(app, "Soap").voicePath).toBe(`media/Soap-${Date.now()}.m4a`);
    });

    it("keeps an edit that was saved while it waited for the mutex", async () => {
        const app = await launchApp();
        const voicePath = await importVoice(app);
        void app.actions.saveCard({ ...buildDraft(app, "Foam"), cardId: "Soap" });

        await app.actions.saveVoice("Soap", voicePath);

        expect(getCardNames(app)).toEqual(["Foam", "Towel"]);
    });

    it("is stored without a timer, which Android pauses in the background", async () => {
        const app = await launchApp();

        await app.actions.saveVoice("Soap", await importVoice(app));
        await jest.advanceTimersByTimeAsync(0);

        expect(app.takeOperations()).toContain("setItem database");
    });
});

describe("saveManual", () => {
    it("resolves to the id of the new step set", async () => {
        const app = await launchApp();

        const stepSetId = await app.actions.saveManual("Teeth", [buildDraft(app, "Brush").content]);

        expect(app.getDatabase().stepSets[1]).toMatchObject({ id: stepSetId, name: "Teeth" });
    });

    it("stores the cards, the page and the step set in one write", async () => {
        const app = await launchApp();
        const drafts = [
            buildDraft(app, "Brush", await importPhoto(app)),
            buildDraft(app, "Spit", await importPhoto(app)),
        ];

        await app.actions.saveManual(
            "Teeth",
            drafts.map((draft) => draft.content),
        );
        await waitUntilIdle();

        expect(takeOperationsNamed(app, "setItem")).toEqual(["setItem database"]);
    });

    it("resolves to null when it is refused", async () => {
        const app = await launchApp();

        expect(await app.actions.saveManual(" ", [buildDraft(app, "Brush").content])).toBeNull();
    });
});
