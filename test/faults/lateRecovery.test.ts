import { STARTER_CARDS } from "@/constants/starterCards";
import { findCard } from "@/models/database";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildDatabase, buildVoicedCard, serializeCopy } from "@/test/helpers/builders";
import { DAMAGES, damageEveryCopy, damageSnapshots, damageStoredValue, simulateAppUpdate } from "./damage";
import { rejectEvery, rejectOnce } from "./faultInjector";
import { buildDraft, importVoice, saveTextCard } from "./drafts";
import { buildDefaultDatabase, createDevice, launchApp, relaunchApp } from "./harness";
import { findCardByName, getCardNames, listMissingMedia } from "./queries";

const [VOICED_STARTER, DELETED_STARTER, STEP_STARTER] = STARTER_CARDS;

/** Each function launches with an unreadable database, which is readable in that launch or the next. */
async function launchWithRejectedRead(device) {
    damageSnapshots(device, "database", DAMAGES.truncated);
    return launchApp(device, rejectOnce("getItem", "database"));
}

async function launchWithRejectedSnapshots(device) {
    damageStoredValue(device, "database", DAMAGES.missing);
    return launchApp(device, rejectEvery("readText", "snapshots/database"));
}

async function launchWithNewerVersion(device) {
    damageEveryCopy(device, "database", DAMAGES.newerVersion);
    return launchApp(device);
}

async function recoverData(app) {
    await app.actions.flushWrites();
    simulateAppUpdate(app.device);
    const recoveredApp = await relaunchApp(app);
    await recoveredApp.actions.flushWrites();
    return relaunchApp(recoveredApp);
}

/** The seed, after the user has recorded a voice, deleted a card, built a step set and added the card "Grandma". */
async function createCustomizedDevice() {
    const app = await launchApp(createFakeServices());
    await app.actions.saveVoice(VOICED_STARTER.cardId, await importVoice(app));
    app.actions.deleteCard(DELETED_STARTER.cardId);
    app.actions.insertStep(app.actions.addStepSet("Morning"), STEP_STARTER.cardId, 0);
    await saveTextCard(app, "Grandma");
    app.stopApp();
    return app.device;
}

describe.each([
    ["a stored value whose read rejected once", launchWithRejectedRead],
    ["snapshots whose reads rejected for one launch", launchWithRejectedSnapshots],
    ["copies of a newer version, after an update", launchWithNewerVersion],
])("recovering %s", (_title, launchUnreadableApp) => {
    async function recoverAfterChange(changeFallbackData) {
        const app = await launchUnreadableApp(await createCustomizedDevice());
        await changeFallbackData(app);
        return recoverData(app);
    }

    const recoverAfterNewCard = () => recoverAfterChange((app) => saveTextCard(app, "Brush"));

    it("keeps the cards of both sides on the starter page", async () => {
        const app = await recoverAfterNewCard();

        const expectedIds = [findCardByName(app, "Grandma").id, findCardByName(app, "Brush").id];
        expect(app.getDatabase().pages[0].cardIds.slice(-2)).toEqual(expectedIds);
    });

    it("prefers an edited starter card to the newer untouched one", async () => {
        const app = await recoverAfterNewCard();

        expect(app.device.fileStore.files.get(findCardByName(app, VOICED_STARTER.en).voicePath)).toBe("voice");
    });

    it("does not restore a starter card that the user had deleted", async () => {
        expect(getCardNames(await recoverAfterNewCard())).not.toContain(DELETED_STARTER.en);
    });

    it("keeps the earlier voice of a starter card that was renamed in the meantime", async () => {
        const { cardId } = VOICED_STARTER;

        const app = await recoverAfterChange((app) => app.actions.saveCard({ ...buildDraft(app, "Okay"), cardId }));

        expect(findCard(app.getDatabase(), cardId)).toMatchObject({
            nameByLang: { en: "Okay" },
            voicePath: expect.any(String),
        });
    });

    it("keeps a starter card that was deleted in the meantime when a recovered step needs it", async () => {
        const app = await recoverAfterChange((app) => app.actions.deleteCard(STEP_STARTER.cardId));

        expect(app.getDatabase().stepSets[0].cardIds).toEqual([STEP_STARTER.cardId]);
    });

    it("gives a step set of the same name a suffix", async () => {
        const app = await recoverAfterChange((app) => app.actions.addStepSet("Morning"));

        expect(app.getDatabase().stepSets.map(({ name }) => name)).toEqual(["Morning", "Morning (2)"]);
    });

    it("merges once, so a recovered card can be deleted", async () => {
        const app = await recoverAfterNewCard();
        app.actions.deleteCard(findCardByName(app, "Grandma").id);

        expect(getCardNames(await recoverData(app))).not.toContain("Grandma");
    });

    it("has every file that the recovered cards refer to", async () => {
        expect(listMissingMedia((await recoverAfterNewCard()).device)).toEqual([]);
    });
});

describe("retryLoad", () => {
    it("replaces the untouched seed with the stored data", async () => {
        const app = await launchWithRejectedRead(createDevice());

        await app.actions.retryLoad();

        expect(app.getDatabase()).toEqual(buildDefaultDatabase());
    });

    it("clears the issue when the data is readable", async () => {
        const app = await launchWithRejectedRead(createDevice());

        await app.actions.retryLoad();

        expect(app.getIssues()).toEqual([]);
    });

    it("keeps the issue while the data is unreadable", async () => {
        const app = await launchWithRejectedSnapshots(createDevice());

        await app.actions.retryLoad();

        expect(app.getIssues()).toEqual(["databaseUnreadable"]);
    });

    it("merges a snapshot that a save moved to recovery/", async () => {
        const app = await launchWithRejectedSnapshots(createDevice());
        await saveTextCard(app, "Brush");

        await app.actions.retryLoad();

        expect(getCardNames(app)).toEqual(expect.arrayContaining(["Soap", "Towel", "Brush"]));
    });
});

it("returns a card that was unreadable to its step in a set that was edited in the meantime", async () => {
    const device = createDevice();
    damageStoredValue(device, "database", DAMAGES.invalidCard);
    const app = await launchApp(device, rejectEvery("readText", "snapshots/"));
    app.actions.insertStep("Wash", "Towel", 1);

    const recoveredApp = await recoverData(app);

    expect(recoveredApp.getDatabase().stepSets[0].cardIds).toEqual(["Soap", "Towel", "Towel"]);
});

it("does not merge the older snapshot when the newer one is recovered", async () => {
    const device = createDevice();
    const olderDatabase = buildDatabase({ cards: [buildVoicedCard("Deleted")] });
    device.fileStore.files.set("snapshots/database-1.json", serializeCopy(olderDatabase));
    const app = await launchWithRejectedSnapshots(device);
    await saveTextCard(app, "Brush");

    expect(getCardNames(await recoverData(app))).not.toContain("Deleted");
});

it("refuses to store a merged database that Android could not read back", async () => {
    const buildLargeDatabase = (name) =>
        buildDatabase({ cards: [buildVoicedCard(name, { text: "a".repeat(1_000_000) })] });
    const device = createDevice({ database: buildLargeDatabase("Soap") });
    device.fileStore.files.set("recovery/pending-database-group-0.json", serializeCopy(buildLargeDatabase("Towel")));
    const app = await launchApp(device);

    await app.actions.flushWrites();

    expect(app.errors).toEqual(["databaseSizeLimit"]);
    expect(app.takeOperations()).not.toContain("setItem database");
});
