import { buildDatabase, buildVoicedCard, serializeCopy } from "@/test/helpers/builders";
import { getLoggedMessages } from "@/test/helpers/logs";
import { DAMAGES, damageEveryCopy, damageStoredValue } from "./damage";
import { combineFaults, rejectEvery, rejectOnce } from "./faultInjector";
import { saveTextCard } from "./drafts";
import { buildDefaultDatabase, createDevice, launchApp, relaunchApp } from "./harness";
import { getCardNames, listPaths, readFiles, STARTER_NAMES } from "./queries";

async function saveCardAndRelaunchTwice(app) {
    await saveTextCard(app, "Brush");
    const secondApp = await relaunchApp(app);
    await secondApp.actions.flushWrites();
    return relaunchApp(secondApp);
}

function createDamagedDevice(applyDamage, damageName) {
    const device = createDevice();
    applyDamage(device, "database", DAMAGES[damageName]);
    return device;
}

describe.each(Object.keys(DAMAGES))("a stored value that is %s, with intact snapshots", (damageName) => {
    it("loads every card, page and step", async () => {
        const app = await launchApp(createDamagedDevice(damageStoredValue, damageName));

        expect(app.getDatabase()).toEqual(buildDefaultDatabase());
    });

    it("has the earlier cards and a new card after two relaunches", async () => {
        const app = await launchApp(createDamagedDevice(damageStoredValue, damageName));

        expect(getCardNames(await saveCardAndRelaunchTwice(app))).toEqual(["Soap", "Towel", "Brush"]);
    });
});

it.each([
    ["missing", []],
    ["truncated", []],
    ["invalidCard", []],
    ["newerVersion", ["newerVersion"]],
])("a stored value that is %s reports %j when the snapshots are intact", async (damageName, issues) => {
    const app = await launchApp(createDamagedDevice(damageStoredValue, damageName));

    expect(app.getIssues()).toEqual(issues);
});

describe.each([
    ["missing", "databaseUnreadable", STARTER_NAMES],
    ["truncated", "databaseUnreadable", STARTER_NAMES],
    ["invalidCard", "recordsUnreadable", ["Towel"]],
    ["newerVersion", "newerVersion", STARTER_NAMES],
])("when every copy is %s", (damageName, issue, cardNames) => {
    const launchDamagedApp = () => launchApp(createDamagedDevice(damageEveryCopy, damageName));

    it(`reports ${issue}`, async () => {
        expect((await launchDamagedApp()).getIssues()).toEqual([issue]);
    });

    it("shows the readable cards, or else the seed", async () => {
        expect(getCardNames(await launchDamagedApp())).toEqual(cardNames);
    });

    it("leaves the stored value alone until the user makes a change", async () => {
        const app = await launchDamagedApp();

        await app.actions.flushWrites();

        expect(app.takeOperations()).not.toContain("setItem database");
    });

    it("keeps a new card through two relaunches", async () => {
        const app = await saveCardAndRelaunchTwice(await launchDamagedApp());

        expect(getCardNames(app)).toEqual([...cardNames, "Brush"]);
    });

    it("deletes no media in that launch or a later one", async () => {
        const app = await saveCardAndRelaunchTwice(await launchDamagedApp());

        expect(listPaths(app.device, "media")).toEqual(listPaths(createDevice(), "media"));
    });

    it("keeps the issue when a retry follows a save", async () => {
        const app = await launchDamagedApp();
        await saveTextCard(app, "Brush");

        await app.actions.retryLoad();

        expect(app.getIssues()).toEqual([issue]);
    });
});

it.each(["truncated", "invalidCard", "newerVersion"])(
    "keeps the text of each %s copy under recovery/",
    async (damageName) => {
        const device = createDamagedDevice(damageEveryCopy, damageName);
        const texts = [
            device.keyValueStore.values.get("database"),
            device.fileStore.files.get("snapshots/database-1.json"),
        ];

        await saveCardAndRelaunchTwice(await launchApp(device));

        expect(readFiles(device, "recovery")).toEqual(expect.arrayContaining(texts));
    },
);

it.each([
    ["its read still rejects", rejectEvery("getItem", "database")],
    ["recovery/ cannot be written", rejectEvery("writeText", "recovery/")],
    ["the snapshots cannot be listed", rejectEvery("listFiles", "snapshots")],
    ["the media cannot be listed", rejectEvery("listFiles", "media")],
])("a save fails instead of overwriting an unusable value when %s", async (_title, selectFault) => {
    const app = await launchApp(createDamagedDevice(damageEveryCopy, "truncated"), selectFault);

    await saveTextCard(app, "Brush");

    expect(app.errors).toEqual(["saveFailed"]);
    expect(app.takeOperations()).not.toContain("setItem database");
});

it("uses the snapshot when a read rejects once and the key is then dropped, as on iOS", async () => {
    const device = createDamagedDevice(damageStoredValue, "missing");
    const app = await launchApp(device, rejectOnce("getItem", "database"));

    expect(getCardNames(await saveCardAndRelaunchTwice(app))).toEqual(["Soap", "Towel", "Brush"]);
});

it("rewrites a lost stored value from the snapshot without a change by the user", async () => {
    const app = await launchApp(createDamagedDevice(damageStoredValue, "missing"));

    await app.actions.flushWrites();

    expect(JSON.parse(app.device.keyValueStore.values.get("database")).data).toEqual(buildDefaultDatabase());
});

it("prefers a snapshot whose revision is higher than the stored value's", async () => {
    const device = createDevice();
    device.keyValueStore.values.set("database", serializeCopy(buildDatabase(), 1));

    expect(getCardNames(await launchApp(device))).toEqual(["Soap", "Towel"]);
});

it("uses the older snapshot when the two other copies are damaged", async () => {
    const device = createDamagedDevice(damageStoredValue, "truncated");
    device.fileStore.files.set("snapshots/database-2.json", "");

    expect(getCardNames(await launchApp(device))).toEqual(["Soap", "Towel"]);
});

it("takes an invalid card from an older snapshot and keeps the newer cards", async () => {
    const device = createDevice();
    const cards = [buildVoicedCard("Soap", { bgColor: 7 }), buildVoicedCard("Towel"), buildVoicedCard("Brush")];
    device.keyValueStore.values.set("database", serializeCopy(buildDatabase({ cards }), 3));

    const app = await launchApp(device);

    expect(app.getDatabase().pages[0].cardIds).toEqual(["Soap", "Towel", "Brush"]);
});

it("keeps one recovery file of a damaged value however often the write fails", async () => {
    const app = await launchApp(createDamagedDevice(damageStoredValue, "truncated"), rejectEvery("setItem"));

    await saveTextCard(app, "Brush");
    await saveTextCard(app, "Comb");

    expect(listPaths(app.device, "recovery")).toEqual([
        expect.stringContaining("archived-database"),
        expect.stringContaining("protected-media"),
    ]);
});

it("deletes no media while the list of protected media is damaged", async () => {
    const app = await launchApp(createDamagedDevice(damageEveryCopy, "missing"));
    app.device.fileStore.files.set(listPaths(app.device, "recovery")[0], "[");

    await saveCardAndRelaunchTwice(app);

    expect(listPaths(app.device, "media")).toEqual(listPaths(createDevice(), "media"));
});

it("finishes the load and reports both documents when every read rejects", async () => {
    const app = await launchApp(createDevice(), combineFaults(rejectEvery("getItem"), rejectEvery("listFiles")));

    expect(app.loadStore.getState()).toEqual({ isLoaded: true, issues: ["databaseUnreadable", "settingsUnreadable"] });
});

it("logs no card name when a copy cannot be parsed", async () => {
    const device = createDevice();
    damageStoredValue(device, "database", (text) => text.replace('"Soap"', "Soap"));

    await launchApp(device);

    expect(getLoggedMessages()).toEqual(["parseCopy(database) failed: SyntaxError"]);
});

describe.each(["database", "settings"])("the %s document", (name) => {
    it.each(["", "null", "[]", '{"revision":1}', serializeCopy(null), serializeCopy({ cards: 7 })])(
        "is unreadable when every copy is %j",
        async (text) => {
            const device = createDevice();
            damageEveryCopy(device, name, () => text);

            expect((await launchApp(device)).getIssues()).toEqual([`${name}Unreadable`]);
        },
    );
});
