import { isDeepStrictEqual } from "node:util";
import { getMediaPaths } from "@/models/card";
import { findCard } from "@/models/database";
import { DAMAGES, damageStoredValue } from "./damage";
import { failAtIndex } from "./faultInjector";
import { buildDraft, importPhoto, importVoice } from "./drafts";
import { launchApp, relaunchApp, waitUntilIdle } from "./harness";
import { listMissingMedia, listPaths } from "./queries";

async function saveMediaCard(app, name, cardId) {
    const content = { ...(await importPhoto(app)), voicePath: await importVoice(app) };
    await app.actions.saveCard({ ...buildDraft(app, name, content), cardId });
}

const SCENARIOS = [
    ["creating a card", (app) => saveMediaCard(app, "Brush", null)],
    ["replacing a card's media", (app) => saveMediaCard(app, "Soap", "Soap")],
    ["deleting a card", async (app) => app.actions.deleteCard("Soap")],
    ["an autosave", async (app) => app.actions.moveStep("Wash", 0, 1)],
    ["a reset", (app) => app.actions.resetDatabase()],
];

/** Replaces ids with names and paths with file contents, because ids and paths differ between runs. */
function describeData(app) {
    const database = app.getDatabase();
    const getName = (cardId) => findCard(database, cardId).nameByLang.en;
    const readMedia = (card) => getMediaPaths(card).map((path) => app.device.fileStore.files.get(path));
    return {
        cards: database.cards.map((card) => [getName(card.id), ...readMedia(card)]),
        lists: [...database.pages, ...database.stepSets].map(({ name, cardIds }) => [name, ...cardIds.map(getName)]),
    };
}

async function runScenario(scenario, selectFault = () => undefined) {
    const app = await launchApp();
    await waitUntilIdle();
    app.takeOperations();
    app.injectFault(selectFault);
    // A failed import rejects, and the action of a stopped app never settles.
    scenario(app).catch((error) => app.errors.push(error.code));
    await waitUntilIdle();
    return app;
}

/** Runs `scenario` once per storage operation, with `fault` at that operation. Resolves to the apps. */
async function runWithEachFault(scenario, fault) {
    const operations = (await runScenario(scenario)).takeOperations();
    const apps = [];
    for (const index of operations.keys()) apps.push(await runScenario(scenario, failAtIndex(index, fault)));
    return apps;
}

/** Relaunches each app. Resolves to the distinct results: "before", "after" or the unexpected data. */
async function collectOutcomes(scenario, apps) {
    const expectedData = { before: describeData(await launchApp()), after: describeData(await runScenario(scenario)) };
    const outcomes = new Set();
    for (const app of apps) {
        const data = describeData(await relaunchApp(app));
        outcomes.add(Object.keys(expectedData).find((key) => isDeepStrictEqual(expectedData[key], data)) ?? data);
    }
    return [...outcomes];
}

function eraseStoredValue(app) {
    damageStoredValue(app.device, "database", DAMAGES.missing);
    return app;
}

async function listUnusedFilesAfterRelaunch(stoppedApps) {
    const unusedPaths = [];
    for (const stoppedApp of stoppedApps) {
        const app = await relaunchApp(stoppedApp);
        await app.actions.flushWrites();
        const usedPaths = app.getDatabase().cards.flatMap(getMediaPaths);
        const paths = [...listPaths(app.device, "media"), ...listPaths(app.device, "drafts")];
        unusedPaths.push(...paths.filter((path) => !usedPaths.includes(path)));
    }
    return unusedPaths;
}

describe.each(SCENARIOS)("%s", (_title, scenario) => {
    it("is stored when nothing fails", async () => {
        const app = await runScenario(scenario);

        expect(await collectOutcomes(scenario, [app])).toEqual(["after"]);
    });

    describe.each(["reject", "rejectAfterEffect", "stop", "stopDuringWrite"])("with %s at each operation", (fault) => {
        it("relaunches in the state before or the state after", async () => {
            const apps = await runWithEachFault(scenario, fault);

            expect(["before", "after"]).toEqual(expect.arrayContaining(await collectOutcomes(scenario, apps)));
        });

        it("relaunches in one of those states when the stored value is then lost", async () => {
            const apps = (await runWithEachFault(scenario, fault)).map(eraseStoredValue);

            expect(["before", "after"]).toEqual(expect.arrayContaining(await collectOutcomes(scenario, apps)));
        });

        it("keeps every file that the stored value or a snapshot refers to", async () => {
            const apps = await runWithEachFault(scenario, fault);

            expect(apps.flatMap((app) => listMissingMedia(app.device))).toEqual([]);
        });

        it("leaves no unused media or draft file after the next launch", async () => {
            const apps = await runWithEachFault(scenario, fault);

            expect(await listUnusedFilesAfterRelaunch(apps)).toEqual([]);
        });
    });
});
