import { getMediaPaths } from "@/models/card";
import { createDefaultSettings } from "@/models/settings";
import { SAVE_DELAY_MS } from "@/stores/autosave";
import { createStores } from "@/stores/createStores";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildDatabase, buildStepSet, buildVoicedCard, serializeCopy } from "@/test/helpers/builders";
import { createFaultInjector } from "./faultInjector";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-02-01T00:00:00Z") }));
afterEach(() => jest.clearAllTimers());

/** The voiced photo cards "Soap" and "Towel" on the page "My cards", and the step set "Wash". */
export function buildDefaultDatabase() {
    return buildDatabase({
        cards: [buildVoicedCard("Soap"), buildVoicedCard("Towel")],
        stepSets: [buildStepSet("Wash", ["Soap", "Towel"])],
    });
}

/** Creates services whose storage outlasts a launch. Each document is at revision 2 and has snapshots 1 and 2. */
export function createDevice({ database = buildDefaultDatabase(), settings = {} } = {}) {
    const device = createFakeServices();
    const documents = { database, settings: { ...createDefaultSettings("en"), ...settings } };
    for (const [name, data] of Object.entries(documents)) {
        device.keyValueStore.values.set(name, serializeCopy(data, 2));
        device.fileStore.files.set(`snapshots/${name}-1.json`, serializeCopy(data, 1));
        device.fileStore.files.set(`snapshots/${name}-2.json`, serializeCopy(data, 2));
    }
    for (const path of database.cards.flatMap(getMediaPaths)) device.fileStore.files.set(path, `content of ${path}`);
    return device;
}

/** Resolves when the first screen could show. */
export async function launchApp(device = createDevice(), selectFault = undefined) {
    const injector = createFaultInjector(device, selectFault);
    const errors = [];
    const stores = createStores(injector.services, (error) => errors.push(error.code ?? error.message));
    await stores.actions.loadData();
    jest.setSystemTime(Date.now() + 1000);

    return {
        ...stores,
        ...injector,
        device,
        /** The codes, or else the messages, of the errors shown to the user. */
        errors,
        getDatabase: stores.databaseStore.getState,
        getSettings: stores.settingsStore.getState,
        getIssues: () => stores.loadStore.getState().issues,
    };
}

/** Stops `app` without a flush, as the system does, and launches again. */
export function relaunchApp(app, selectFault = undefined) {
    app.stopApp();
    jest.clearAllTimers();
    return launchApp(app.device, selectFault);
}

/** Lets the autosave write, but not the snapshots. */
export const waitForSave = () => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

export const waitUntilIdle = () => jest.runAllTimersAsync();
