import { getMediaPaths } from "@/models/card";
import { buildDraft, importPhoto, importVoice } from "./drafts";
import { launchApp, relaunchApp, waitForSave } from "./harness";
import { findCardByName, getCardNames } from "./queries";

describe("a double tap", () => {
    it.each([
        ["text", async () => ({})],
        ["photo", importPhoto],
    ])("on Save creates one %s card and no error", async (_type, createVisual) => {
        const app = await launchApp();
        const draft = buildDraft(app, "Brush", await createVisual(app));

        await Promise.all([app.actions.saveCard(draft), app.actions.saveCard({ ...draft })]);

        expect([getCardNames(app), app.errors]).toEqual([["Soap", "Towel", "Brush"], []]);
    });

    it("on Save creates one manual", async () => {
        const app = await launchApp();
        const contents = [buildDraft(app, "Brush").content];

        await Promise.all([app.actions.saveManual("Teeth", contents), app.actions.saveManual("Teeth", contents)]);

        expect(app.getDatabase().stepSets).toMatchObject([{ name: "Wash" }, { name: "Teeth" }]);
    });

    it("on Stop saves the voice without an error", async () => {
        const app = await launchApp();
        const voicePath = await importVoice(app);

        const results = await Promise.all([
            app.actions.saveVoice("Soap", voicePath),
            app.actions.saveVoice("Soap", voicePath),
        ]);

        expect(results).toEqual([true, true]);
    });

    it.each([
        ["deleteCard", "Soap"],
        ["deleteStepSet", "Wash"],
    ])("on %s changes nothing the second time", async (actionName, id) => {
        const app = await launchApp();
        app.actions[actionName](id);
        const database = app.getDatabase();

        app.actions[actionName](id);

        expect(app.getDatabase()).toBe(database);
    });
});

it("saves an equal draft again after the first save has finished", async () => {
    const app = await launchApp();
    await app.actions.saveCard(buildDraft(app, "Brush"));

    await app.actions.saveCard(buildDraft(app, "Brush"));

    expect(getCardNames(app)).toEqual(["Soap", "Towel", "Brush", "Brush"]);
});

describe("files stored in the same millisecond", () => {
    it("get distinct draft paths", async () => {
        const app = await launchApp();

        const visuals = await Promise.all([importPhoto(app), importPhoto(app)]);

        expect(new Set(visuals.flatMap((visual) => [visual.visualPath, visual.thumbnailPath])).size).toBe(4);
    });

    it("get consecutive timestamps in media/", async () => {
        const app = await launchApp();

        await app.actions.saveCard({ ...buildDraft(app, "Soap", await importPhoto(app)), cardId: "Soap" });

        const expectedPaths = [`media/Soap-${Date.now()}.jpg`, `media/Soap-${Date.now() + 1}.jpg`];
        expect(getMediaPaths(findCardByName(app, "Soap"))).toEqual(expectedPaths);
    });

    it("do not collide across launches when the clock was set back", async () => {
        const firstApp = await launchApp();
        const saveTimeMs = Date.now();
        await firstApp.actions.saveVoice("Soap", await importVoice(firstApp));
        await waitForSave();
        const app = await relaunchApp(firstApp);
        jest.setSystemTime(saveTimeMs);

        expect(await app.actions.saveVoice("Soap", await importVoice(app))).toBe(true);
    });
});
