import { createFakeServices } from "@/test/fakes/fakeServices";
import { launchApp } from "@/test/faults/harness";
import version1 from "@/test/fixtures/schemaVersion1.json";
import { migrateData } from "./migrations";

describe("the schema version 1 fixture", () => {
    function launchWithFixture() {
        const device = createFakeServices();
        device.keyValueStore.values.set("database", JSON.stringify(version1.database));
        device.keyValueStore.values.set("settings", JSON.stringify(version1.settings));
        return launchApp(device);
    }

    it("opens without an issue", async () => {
        expect((await launchWithFixture()).getIssues()).toEqual([]);
    });

    it("keeps every card, page and step set", async () => {
        expect((await launchWithFixture()).getDatabase()).toMatchObject(version1.database.data);
    });

    it("keeps every setting", async () => {
        expect((await launchWithFixture()).getSettings()).toMatchObject(version1.settings.data);
    });
});

it.each([
    ["database", 1, [2, 3]],
    ["database", 2, [3]],
    ["database", 3, []],
    ["settings", 1, [3]],
])("migrateData converts %s of version %i through the versions %j", (name, schemaVersion, expected) => {
    const appendVersion = (version) => (versions) => [...versions, version];
    const migrations = [{ database: appendVersion(2) }, { database: appendVersion(3), settings: appendVersion(3) }];

    expect(migrateData(name, [], schemaVersion, migrations)).toEqual(expected);
});
