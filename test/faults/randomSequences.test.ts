import { isDeepStrictEqual } from "node:util";
import * as fc from "fast-check";
import * as limits from "@/constants/limits";
import { getMediaPaths } from "@/models/card";
import { findCard } from "@/models/database";
import { DAMAGES, damageEveryCopy, damageStoredValue, simulateAppUpdate } from "./damage";
import { failAtIndex } from "./faultInjector";
import { buildDraft, importPhoto, importVoice } from "./drafts";
import { launchApp, relaunchApp } from "./harness";
import { listMissingMedia } from "./queries";

// Short sequences reach these limits, and a small seed keeps them fast.
jest.mock("@/constants/limits", () => ({
    ...jest.requireActual("@/constants/limits"),
    MAX_CARD_COUNT: 4,
    MAX_PAGE_COUNT: 2,
    MAX_STEP_SET_COUNT: 3,
    MAX_STEP_COUNT: 3,
}));
jest.mock("@/constants/starterCards", () => {
    const actual = jest.requireActual("@/constants/starterCards");
    return { ...actual, STARTER_CARDS: actual.STARTER_CARDS.slice(0, 2) };
});

const NAMES = ["Wash", " Wash ", "Wash (2)", "My cards", ""];
const COUNT_LIMITS = {
    cards: limits.MAX_CARD_COUNT,
    pages: limits.MAX_PAGE_COUNT,
    stepSets: limits.MAX_STEP_SET_COUNT,
};

const pickItem = (items, index) => items[index % items.length];
const pickId = (app, collection, index) => pickItem(app.getDatabase()[collection], index)?.id ?? "deleted";

/** Advances the clock and settles pending promises. Jest's asynchronous variant costs a real millisecond per call. */
function advanceTime(durationMs) {
    jest.advanceTimersByTime(durationMs);
    return new Promise(jest.requireActual("node:timers").setImmediate);
}

/** Each command takes the app and two random indexes. */
const ACTIONS = {
    createCard: async (app) => app.actions.saveCard(buildDraft(app, "Card", await importPhoto(app))),
    replacePhoto: async (app, index) =>
        app.actions.saveCard({
            ...buildDraft(app, "Card", await importPhoto(app)),
            cardId: pickId(app, "cards", index),
        }),
    saveVoice: async (app, index) => app.actions.saveVoice(pickId(app, "cards", index), await importVoice(app)),
    saveManual: async (app, index) =>
        app.actions.saveManual(pickItem(NAMES, index), [buildDraft(app, "Step", await importPhoto(app)).content]),
    deleteCard: (app, index) => app.actions.deleteCard(pickId(app, "cards", index)),
    addPage: (app, index) => app.actions.addPage(pickItem(NAMES, index)),
    deletePage: (app, index) => app.actions.deletePage(pickId(app, "pages", index)),
    copyCard: (app, index, pageIndex) =>
        app.actions.copyCardToPage(pickId(app, "cards", index), pickId(app, "pages", pageIndex)),
    addStepSet: (app, index) => app.actions.addStepSet(pickItem(NAMES, index)),
    renameStepSet: (app, index, nameIndex) =>
        app.actions.renameStepSet(pickId(app, "stepSets", index), pickItem(NAMES, nameIndex)),
    duplicateStepSet: (app, index) => app.actions.duplicateStepSet(pickId(app, "stepSets", index)),
    deleteStepSet: (app, index) => app.actions.deleteStepSet(pickId(app, "stepSets", index)),
    insertStep: (app, index, cardIndex) =>
        app.actions.insertStep(pickId(app, "stepSets", index), pickId(app, "cards", cardIndex), 0),
    resetDatabase: (app) => app.actions.resetDatabase(),
    retryLoad: (app) => app.actions.retryLoad(),
    flushWrites: (app) => app.actions.flushWrites(),
    advanceTime: (_app, index) => advanceTime(pickItem([50, 2000], index)),
    failOperation: (app, index, faultIndex) =>
        app.injectFault(failAtIndex(index, pickItem(["reject", "rejectAfterEffect"], faultIndex))),
    failEveryOperation: (app, index) => {
        let operationCount = 0;
        app.injectFault(() => (operationCount++ >= index ? "reject" : undefined));
    },
};

function relaunchWithDamage(app, applyDamage, index) {
    applyDamage(app.device, "database", pickItem(Object.values(DAMAGES), index));
    return relaunchApp(app);
}

/** Each command resolves to the next app. */
const RELAUNCHES = {
    relaunch: (app) => relaunchApp(app),
    relaunchWithReadFault: (app, index) => relaunchApp(app, failAtIndex(index, "reject")),
    relaunchWithDamagedValue: (app, index) => relaunchWithDamage(app, damageStoredValue, index),
    relaunchWithDamagedCopies: (app, index) => relaunchWithDamage(app, damageEveryCopy, index),
    relaunchAfterUpdate: (app) => {
        simulateAppUpdate(app.device);
        return relaunchApp(app);
    },
};

function listViolations(app) {
    const database = app.getDatabase();
    const { cards, pages, stepSets } = database;
    const hasUniqueNames = (items) => new Set(items.map(({ name }) => name)).size === items.length;
    const invariants = {
        noDanglingCardId: [...pages, ...stepSets].every(({ cardIds }) => cardIds.every((id) => findCard(database, id))),
        atLeastOnePage: pages.length > 0,
        uniqueNames: hasUniqueNames(pages) && hasUniqueNames(stepSets),
        stepLimit: stepSets.every(({ cardIds }) => cardIds.length <= limits.MAX_STEP_COUNT),
        stateMediaExists: cards.flatMap(getMediaPaths).every((path) => app.device.fileStore.files.has(path)),
        storedMediaExists: listMissingMedia(app.device).length === 0,
    };
    return Object.keys(invariants).filter((name) => !invariants[name]);
}

function listExceededLimits(app) {
    return Object.keys(COUNT_LIMITS).filter(
        (collection) => app.getDatabase()[collection].length > COUNT_LIMITS[collection],
    );
}

async function runCommand(app, [name, ...indexes]) {
    if (name in RELAUNCHES) return RELAUNCHES[name](app, ...indexes);
    try {
        await ACTIONS[name](app, ...indexes);
    } catch (error) {
        if (error.code !== "saveFailed") throw error;
    }
    return app;
}

/** Resolves to the violations after each command, and "lostData" if a final flush and relaunch change the data. */
async function runSequence(commands, checks) {
    let app = await launchApp();
    const violations = [];
    for (const command of commands) {
        app = await runCommand(app, command);
        await advanceTime(10);
        violations.push(...checks.flatMap((runCheck) => runCheck(app)));
    }

    app.clearFault();
    await app.actions.retryLoad();
    app.actions.renamePage(pickId(app, "pages", 0), "Final");
    await app.actions.flushWrites();
    const isDataKept = isDeepStrictEqual(app.getDatabase(), (await relaunchApp(app)).getDatabase());
    return isDataKept ? violations : [...violations, "lostData"];
}

function assertSequences(commandNames, checks) {
    const command = fc.tuple(fc.constantFrom(...commandNames), fc.nat(11), fc.nat(11));
    const property = fc.asyncProperty(fc.array(command, { maxLength: 30, size: "max" }), async (commands) => {
        expect(await runSequence(commands, checks)).toEqual([]);
    });
    return fc.assert(property, { seed: 20270101, numRuns: 1000 });
}

it("holds every invariant and limit through 1,000 sequences of actions, faults and relaunches", async () => {
    const commandNames = [...Object.keys(ACTIONS), "relaunch"];

    await assertSequences(commandNames, [listViolations, listExceededLimits]);
});

// A merge keeps the records of both sides, also when their sum exceeds a count limit.
it("holds every invariant through 1,000 sequences that also damage and recover the copies", async () => {
    const commandNames = [...Object.keys(ACTIONS), ...Object.keys(RELAUNCHES)];

    await assertSequences(commandNames, [listViolations]);
});
