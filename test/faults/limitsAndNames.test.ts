import { MAX_DATABASE_BYTES } from "@/constants/limits";
import { buildCard, buildCards, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { buildDraft, importPhoto, saveTextCard } from "./drafts";
import { createDevice, launchApp, relaunchApp } from "./harness";
import { listPaths } from "./queries";

const buildNamedItems = (count, buildItem) => Array.from({ length: count }, (_, index) => buildItem(`Item ${index}`));
const addCard = (app, name = "Brush") => app.actions.saveCard(buildDraft(app, name));
const addPage = (app, name = "School") => app.actions.addPage(name);
const addStepSet = (app, name = "Bath") => app.actions.addStepSet(name);

/** Kana take three bytes each, so the text is far below the limit in characters and just below it in bytes. */
const LARGE_CARD = buildCard("Soap", { text: "あ".repeat((MAX_DATABASE_BYTES - 750) / 3) });

it.each([
    ["cardLimit", { cards: buildCards(2000) }, addCard],
    ["pageLimit", { pages: buildNamedItems(100, buildPage) }, addPage],
    ["stepSetLimit", { stepSets: buildNamedItems(200, buildStepSet) }, addStepSet],
    ["databaseSizeLimit", { cards: [LARGE_CARD] }, addCard],
    [
        "stepLimit",
        { cards: [buildCard("Soap")], stepSets: [buildStepSet("Wash", Array(50).fill("Soap"))] },
        (app) => app.actions.insertStep("Wash", "Soap", 0),
    ],
])("a change past the %s is refused with that code and changes nothing", async (code, collections, applyChange) => {
    const app = await launchApp(createDevice({ database: buildDatabase(collections) }));
    const database = app.getDatabase();

    await applyChange(app);

    expect(app.errors).toEqual([code]);
    expect(app.getDatabase()).toBe(database);
});

it("keeps the draft files of a card that a limit refuses", async () => {
    const app = await launchApp(createDevice({ database: buildDatabase({ cards: [LARGE_CARD] }) }));
    const visual = await importPhoto(app);

    await app.actions.saveCard(buildDraft(app, "Brush", visual));

    expect(listPaths(app.device, "drafts")).toEqual([visual.visualPath, visual.thumbnailPath].sort());
});

it.each(["👨‍👩‍👧‍👦 🇯🇵", "てを あらう", "ｶﾞｯｺｳ", "Cafe\u0301", `"It's" \\`, "{{x}}", "$t(x)", "<b>", "$& $1"])(
    "the name %s is unchanged after a relaunch",
    async (name) => {
        const app = await launchApp(createDevice({ database: buildDatabase() }));
        addPage(app, name);
        addStepSet(app, name);
        await saveTextCard(app, name);

        const relaunchedApp = await relaunchApp(app);

        expect(relaunchedApp.getDatabase()).toMatchObject({
            cards: [{ nameByLang: { en: name }, text: name }],
            pages: [{ name: "My cards" }, { name }],
            stepSets: [{ name }],
        });
    },
);

describe.each([
    ["card", addCard],
    ["page", addPage],
    ["step set", addStepSet],
])("a %s name", (_kind, addItem) => {
    it.each(["", "  ", "\u3000", "\u200B", "a".repeat(41)])("is refused when it is %j", async (name) => {
        const app = await launchApp();

        await addItem(app, name);

        expect(app.errors).toEqual(["invalidName"]);
    });

    it("is refused when it is one grapheme with 5,000 combining marks", async () => {
        const app = await launchApp();

        await addItem(app, "e" + "\u0301".repeat(5000));

        expect(app.errors).toEqual(["invalidName"]);
    });
});
