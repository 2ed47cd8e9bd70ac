import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildStepSet, getIds } from "@/test/helpers/builders";
import { dragRow } from "@/test/helpers/drag";
import { performAccessibilityAction, pressButton, typeText } from "@/test/helpers/interactions";
import { readStoredData } from "@/test/helpers/renderApp";
import { openSettings } from "@/test/helpers/settings";

const database = buildDatabase({
    cards: [buildCard("Apple")],
    pages: [buildPage("Home", ["Apple"]), buildPage("School"), buildPage("Park")],
    stepSets: [buildStepSet("Home", ["Apple"]), buildStepSet("School"), buildStepSet("Park")],
});

describe.each([
    { label: "Pages", collection: "pages", maxLength: 30 },
    { label: "Step names", collection: "stepSets", maxLength: 40 },
])("$label", ({ label, collection, maxLength }) => {
    let services;

    // The edit locks are on throughout, because they do not apply inside Settings.
    beforeEach(async () => {
        services = await openSettings({ database, settings: { cardEditLock: true, stepsEditLock: true } });
        await pressButton(`${label}, 3`);
    });

    async function readStoredNames() {
        const storedDatabase = await readStoredData(services, "database");
        return storedDatabase[collection].map((item) => item.name);
    }

    async function addItem(name) {
        await pressButton("Add");
        await typeText("Name", name);
        await pressButton("Add");
    }

    async function deleteFirstItem() {
        await pressButton("Home, 1 card");
        await pressButton("Delete");
        await pressButton("Delete");
    }

    it("adds an item at the end", async () => {
        await addItem("Shop");
        expect(await readStoredNames()).toEqual(["Home", "School", "Park", "Shop"]);
    });

    it("adds a suffix to a duplicate name", async () => {
        await addItem(" Home ");
        expect(screen.getByRole("button", { name: "Home (2), 0 cards" })).toBeOnTheScreen();
    });

    it("refuses a name above the length limit", async () => {
        await addItem("a".repeat(maxLength + 1));
        expect(screen.getByText(`Use up to ${maxLength} characters`)).toBeOnTheScreen();
    });

    it("renames an item", async () => {
        await pressButton("School, 0 cards");
        await pressButton("Rename");
        await typeText("Name", "Class");
        await pressButton("Save");
        expect(await readStoredNames()).toEqual(["Home", "Class", "Park"]);
    });

    it("deletes an item after a confirmation", async () => {
        await deleteFirstItem();
        expect(await readStoredNames()).toEqual(["School", "Park"]);
    });

    it("keeps the cards of a deleted item", async () => {
        await deleteFirstItem();
        const { cards } = await readStoredData(services, "database");
        expect(getIds(cards)).toEqual(["Apple"]);
    });

    it.each([
        ["Move up", ["School", "Home", "Park"]],
        ["Move down", ["Home", "Park", "School"]],
    ])("reorders with %s", async (actionLabel, expected) => {
        await pressButton("School, 0 cards");
        await pressButton(actionLabel);
        expect(await readStoredNames()).toEqual(expected);
    });

    it.each([
        ["Move up", "Home, 1 card"],
        ["Move down", "Park, 0 cards"],
    ])("does not offer %s for %s", async (actionLabel, rowLabel) => {
        await pressButton(rowLabel);
        expect(screen.queryByRole("button", { name: actionLabel })).toBeNull();
    });

    it("reorders with a drag", async () => {
        await dragRow(0, 2);
        expect(await readStoredNames()).toEqual(["School", "Park", "Home"]);
    });

    it("exposes the menu as accessibility actions", async () => {
        await performAccessibilityAction(screen.getByRole("button", { name: "Park, 0 cards" }), "Move up");
        expect(await readStoredNames()).toEqual(["Home", "Park", "School"]);
    });
});

it("refuses to delete the last page", async () => {
    await openSettings({ database: buildDatabase() });
    await pressButton("Pages, 1");
    await pressButton("My cards, 0 cards");
    await pressButton("Delete");
    expect(screen.getByText("The last page cannot be deleted")).toBeOnTheScreen();
});
