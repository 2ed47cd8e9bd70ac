import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { pressButton } from "@/test/helpers/interactions";
import { LOCKED_SETTINGS, PASSCODE } from "@/test/helpers/passcode";
import { advanceTime, readStoredData } from "@/test/helpers/renderApp";
import { confirmReset, enterPasscode, openSettings } from "@/test/helpers/settings";

const DOUBLE_TAP_INTERVAL_MS = 300;

const database = buildDatabase({
    cards: [buildCard("Apple")],
    pages: [buildPage("Food", ["Apple"]), buildPage("School")],
    stepSets: [buildStepSet("Snack", ["Apple"])],
});

describe("the two confirmations", () => {
    it("deletes nothing when the first is cancelled", async () => {
        const services = await openSettings({ database });
        await pressButton("Reset database");
        await pressButton("Cancel");
        expect(await readStoredData(services, "database")).toEqual(database);
    });

    it("deletes nothing when the second is cancelled", async () => {
        const services = await openSettings({ database });
        await pressButton("Reset database");
        await pressButton("Continue");
        await pressButton("Cancel");
        expect(await readStoredData(services, "database")).toEqual(database);
    });

    it("deletes nothing on a double tap", async () => {
        const services = await openSettings({ database });
        await pressButton("Reset database");
        await pressButton("Continue");
        await advanceTime(DOUBLE_TAP_INTERVAL_MS);
        await pressButton("Reset");
        expect(await readStoredData(services, "database")).toEqual(database);
    });
});

describe("a confirmed reset", () => {
    it("leaves the starter page and no step set", async () => {
        const services = await openSettings({ database });
        await confirmReset();
        expect(await readStoredData(services, "database")).toMatchObject({
            pages: [{ name: "My cards" }],
            stepSets: [],
        });
    });

    it("keeps the settings, the locks and the passcode", async () => {
        const settings = { ...LOCKED_SETTINGS, cardEditLock: true, stepsEditLock: true, cardsPerRow: 5 };
        const services = await openSettings({ database, settings });
        await enterPasscode(PASSCODE);
        await confirmReset();
        expect(await readStoredData(services, "settings")).toMatchObject(settings);
    });

    it("shows progress until it finishes", async () => {
        const services = await openSettings({ database });
        services.fileStore.clearCaches = () => new Promise(() => {});
        await confirmReset();
        expect(screen.getByRole("button", { name: "Resetting…", busy: true })).toBeDisabled();
    });

    it("reports success", async () => {
        await openSettings({ database });
        await confirmReset();
        expect(screen.getByText("The database was reset")).toBeOnTheScreen();
    });

    it("reports a failed write", async () => {
        const services = await openSettings({ database });
        services.keyValueStore.setItem = () => Promise.reject(new Error("disk full"));
        await confirmReset();
        expect(screen.getByText("The reset did not finish. Try again")).toBeOnTheScreen();
    });
});
