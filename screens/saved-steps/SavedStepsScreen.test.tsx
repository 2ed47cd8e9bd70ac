import { screen, within } from "@testing-library/react-native";
import { MAX_STEP_SET_COUNT } from "@/constants/limits";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { doubleTapButton, performAccessibilityAction, pressButton, typeText } from "@/test/helpers/interactions";
import { readStoredData, relaunchApp } from "@/test/helpers/renderApp";
import { chooseStepSetAction, openSaveView, swipeStepSetRow } from "@/test/helpers/savedSteps";

const database = buildDatabase({
    cards: [buildCard("Wake"), buildCard("Dress"), buildCard("Bath")],
    stepSets: [
        buildStepSet("Morning", ["Wake", "Dress"]),
        buildStepSet("Bedtime", ["Dress"], { coverCardId: "Bath", rewardCardIds: ["Wake"] }),
        buildStepSet("Outing"),
    ],
});

const fullDatabase = buildDatabase({
    stepSets: Array.from({ length: MAX_STEP_SET_COUNT }, (_, index) => buildStepSet(`Set ${index}`)),
});

function getRowLabels() {
    return screen.getAllByRole("button", { name: /, \d+ cards?$/ }).map((row) => row.props.accessibilityLabel);
}

async function renameStepSet(currentName, name) {
    await chooseStepSetAction(currentName, "Rename");
    await typeText("Name", name);
    await pressButton("Save");
}

describe("the list", () => {
    it("shows each name and card count in order", async () => {
        await openSaveView({ database });
        expect(getRowLabels()).toEqual(["Morning, 2 cards", "Bedtime, 1 card", "Outing, 0 cards"]);
    });

    it.each([
        ["the first card by default", "Morning, 2 cards", "media/Wake-2.jpg"],
        ["the chosen cover", "Bedtime, 1 card", "media/Bath-2.jpg"],
    ])("shows %s", async (_description, name, expectedPath) => {
        const { fileStore } = await openSaveView({ database });
        const image = within(screen.getByRole("button", { name })).getByTestId("card-image", {
            includeHiddenElements: true,
        });
        expect(image.props.source).toMatchObject([{ uri: fileStore.getUri(expectedPath) }]);
    });

    it("marks the open step set", async () => {
        await openSaveView({ database, settings: { openStepSetId: "Bedtime" } });
        expect(screen.getByRole("button", { name: /cards?$/, selected: true })).toHaveAccessibleName("Bedtime, 1 card");
    });

    it("opens a tapped step set", async () => {
        await openSaveView({ database });
        await pressButton("Bedtime, 1 card");
        expect(screen.getByRole("button", { name: "Step 1: Dress" })).toBeOnTheScreen();
    });

    it("keeps the tapped step set open after a relaunch", async () => {
        const services = await openSaveView({ database });
        await pressButton("Bedtime, 1 card");
        await relaunchApp(services);
        await pressButton("Steps");
        expect(screen.getByRole("button", { name: "Step 1: Dress" })).toBeOnTheScreen();
    });

    it("returns to Steps on a double tap on Close", async () => {
        await openSaveView({ database });
        await doubleTapButton("Close");
        expect(screen.getByRole("button", { name: "Step 1: Wake" })).toBeOnTheScreen();
    });

    it("mounts only the rows near the screen", async () => {
        await openSaveView({ database: fullDatabase });
        expect(getRowLabels().length).toBeLessThan(30);
    });
});

describe("New", () => {
    it("creates and opens an empty step set", async () => {
        await openSaveView({ database });
        await pressButton("New");
        expect(screen.getByText("No cards yet – tap the pencil to add some")).toBeOnTheScreen();
    });

    it("creates one step set named Untitled steps on a double tap", async () => {
        const services = await openSaveView();
        await doubleTapButton("New");
        const { stepSets } = await readStoredData(services, "database");
        expect(stepSets).toMatchObject([{ name: "Untitled steps" }]);
    });

    it("is refused at the step set limit", async () => {
        await openSaveView({ database: fullDatabase });
        await pressButton("New");
        expect(screen.getByText("You can keep up to 200 saved steps")).toBeOnTheScreen();
    });
});

describe("the menu of a row", () => {
    it.each([
        ["School day", "School day, 1 card"],
        [" Morning ", "Morning (2), 1 card"],
        ["Bedtime", "Bedtime, 1 card"],
    ])("renames Bedtime to %j", async (name, expected) => {
        await openSaveView({ database });
        await renameStepSet("Bedtime", name);
        expect(getRowLabels()[1]).toBe(expected);
    });

    it("duplicates the steps, the cover and the rewards", async () => {
        const services = await openSaveView({ database });
        await chooseStepSetAction("Bedtime", "Duplicate");
        const { stepSets } = await readStoredData(services, "database");
        expect(stepSets.at(-1)).toMatchObject({
            name: "Bedtime (2)",
            cardIds: ["Dress"],
            coverCardId: "Bath",
            rewardCardIds: ["Wake"],
        });
    });

    it("deletes nothing when the confirmation is cancelled", async () => {
        await openSaveView({ database });
        await chooseStepSetAction("Bedtime", "Delete");
        await pressButton("Cancel");
        expect(getRowLabels()).toHaveLength(3);
    });

    it("opens the first remaining step set when the open one is deleted", async () => {
        await openSaveView({ database, settings: { openStepSetId: "Outing" } });
        await chooseStepSetAction("Outing", "Delete");
        await pressButton("Delete");
        expect(screen.getByRole("button", { name: "Morning, 2 cards" })).toBeSelected();
    });

    it.each(["{{x}}", "$t(common.save)", '<b>"Hi"</b>', "👨‍👩‍👧 あさ"])(
        "shows the name %s as typed when deleting",
        async (name) => {
            await openSaveView({ database: buildDatabase({ stepSets: [buildStepSet(name)] }) });
            await chooseStepSetAction(name, "Delete");
            expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
        },
    );

    it("is exposed as accessibility actions", async () => {
        await openSaveView({ database });
        await performAccessibilityAction(screen.getByRole("button", { name: "Outing, 0 cards" }), "Duplicate");
        expect(getRowLabels()).toContain("Outing (2), 0 cards");
    });
});

describe("swipe actions", () => {
    it("are hidden until a row is swiped", async () => {
        await openSaveView({ database });
        expect(screen.queryByRole("button", { name: "Rename" })).toBeNull();
    });

    it("belong to the row that was swiped last", async () => {
        await openSaveView({ database });
        await swipeStepSetRow("Morning, 2 cards");
        await swipeStepSetRow("Bedtime, 1 card");
        await pressButton("Delete");
        expect(screen.getByText("Delete “Bedtime”?")).toBeOnTheScreen();
    });

    it("are hidden again after one is used", async () => {
        await openSaveView({ database });
        await swipeStepSetRow("Morning, 2 cards");
        await pressButton("Rename");
        await pressButton("Cancel");
        expect(screen.queryByRole("button", { name: "Rename" })).toBeNull();
    });
});

describe.each([
    ["with step sets", database],
    ["without step sets", buildDatabase()],
])("the save view %s", (_description, storedDatabase) => {
    it.each(["New", "Ready-made steps", "Steps from photos"])("offers %s", async (name) => {
        await openSaveView({ database: storedDatabase });
        expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    });

    it.each([
        ["New", "stepsEditLock"],
        ["Ready-made steps", "stepsEditLock"],
        ["Steps from photos", "stepsEditLock"],
        ["Steps from photos", "cardEditLock"],
    ])("hides %s while %s is on", async (name, lock) => {
        await openSaveView({ database: storedDatabase, settings: { [lock]: true } });
        expect(screen.queryByRole("button", { name })).toBeNull();
    });
});
