import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { setWindowSize, TABLET_LANDSCAPE_SIZE } from "@/test/helpers/deviceEvents";
import { getTileNames } from "@/test/helpers/gallery";
import { swipeLeft } from "@/test/helpers/gestures";
import { performAccessibilityAction, pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { readStoredData } from "@/test/helpers/renderApp";
import { getStepNames, openEditMode } from "@/test/helpers/stepsEdit";

const STEP_ACTIONS = [
    ["Move up", ["Wash", "Wake", "Eat"]],
    ["Move down", ["Wake", "Eat", "Wash"]],
    ["Remove", ["Wake", "Eat"]],
];

function editSteps({ cardIds = ["Wake", "Wash", "Eat"], settings } = {}) {
    const database = buildDatabase({
        cards: [
            ...["Wake", "Wash", "Eat", "Dress", "Orphan"].map((name) => buildCard(name)),
            buildCard("Bag", { nameByLang: { en: "Bag", ja: "かばん" } }),
        ],
        pages: [buildPage("Home", ["Wake", "Wash", "Eat", "Dress"]), buildPage("School", ["Bag"]), buildPage("Empty")],
        stepSets: [buildStepSet("Morning", cardIds)],
    });
    return openEditMode({ database, settings });
}

describe("tapping a listed card", () => {
    it("appends it", async () => {
        await editSteps();
        await pressButton("Dress");
        expect(getStepNames()).toEqual(["Wake", "Wash", "Eat", "Dress"]);
    });

    it("saves without Done", async () => {
        const services = await editSteps();
        await pressButton("Dress");
        const { stepSets } = await readStoredData(services, "database");
        expect(stepSets[0].cardIds).toEqual(["Wake", "Wash", "Eat", "Dress"]);
    });

    it("shows the limit when the set has 50 cards", async () => {
        await editSteps({ cardIds: Array(50).fill("Wake") });
        await pressButton("Dress");
        expect(screen.getByText("Steps can hold up to 50 cards")).toBeOnTheScreen();
    });
});

describe("a step", () => {
    it("is removed by a swipe to the left", async () => {
        await editSteps();
        await swipeLeft("remove-step-1");
        expect(getStepNames()).toEqual(["Wake", "Eat"]);
    });

    it("is removed without the other occurrence of its card", async () => {
        await editSteps({ cardIds: ["Wash", "Eat", "Wash"] });
        await swipeLeft("remove-step-0");
        expect(getStepNames()).toEqual(["Eat", "Wash"]);
    });

    it.each(STEP_ACTIONS)("offers %s when tapped", async (label, expected) => {
        await editSteps();
        await pressButton("Step 2: Wash");
        await pressButton(label);
        expect(getStepNames()).toEqual(expected);
    });

    it.each(STEP_ACTIONS)("has the accessibility action %s", async (label, expected) => {
        await editSteps();
        await performAccessibilityAction(screen.getByRole("button", { name: "Step 2: Wash" }), label);
        expect(getStepNames()).toEqual(expected);
    });

    it.each([
        ["Step 1: Wake", "Move up"],
        ["Step 3: Eat", "Move down"],
    ])("%s does not offer %s", async (stepLabel, actionLabel) => {
        await editSteps();
        await pressButton(stepLabel);
        expect(screen.queryByRole("button", { name: actionLabel })).toBeNull();
    });
});

describe("Undo", () => {
    it("is disabled before the first change", async () => {
        await editSteps();
        expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
    });

    it("reverts only the last change", async () => {
        await editSteps();
        await pressButton("Dress");
        await swipeLeft("remove-step-0");
        await pressButton("Undo");
        expect(getStepNames()).toEqual(["Wake", "Wash", "Eat", "Dress"]);
    });

    it("reverts the change before that on a second press", async () => {
        await editSteps();
        await pressButton("Dress");
        await swipeLeft("remove-step-0");
        await pressButton("Undo");
        await pressButton("Undo");
        expect(getStepNames()).toEqual(["Wake", "Wash", "Eat"]);
    });

    it("works after a rotation", async () => {
        await editSteps();
        await pressButton("Dress");
        setWindowSize(TABLET_LANDSCAPE_SIZE);
        await pressButton("Undo");
        expect(getStepNames()).toEqual(["Wake", "Wash", "Eat"]);
    });
});

describe("the card list", () => {
    it.each([
        ["School", ["Bag"]],
        ["Unfiled", ["Orphan"]],
    ])("shows the cards of %s", async (pageName, expected) => {
        await editSteps();
        await pressControl("tab", pageName);
        expect(getTileNames()).toEqual(expected);
    });

    it("says when a page is empty", async () => {
        await editSteps();
        await pressControl("tab", "Empty");
        expect(screen.getByText("No cards on this page")).toBeOnTheScreen();
    });

    it.each(["BAG", "カバン"])("finds a card of another page by %s", async (query) => {
        await editSteps();
        await pressButton("Search cards");
        await typeText("Search cards", query);
        expect(getTileNames()).toEqual(["Bag"]);
    });

    it("says when a search has no match", async () => {
        await editSteps();
        await pressButton("Search cards");
        await typeText("Search cards", "zebra");
        expect(screen.getByText("No cards found")).toBeOnTheScreen();
    });

    it("shows the page again when the search is cancelled", async () => {
        await editSteps();
        await pressButton("Search cards");
        await typeText("Search cards", "bag");
        await pressButton("Cancel");
        expect(getTileNames()).toEqual(["Wake", "Wash", "Eat", "Dress"]);
    });
});

describe("the buttons", () => {
    it("Done returns to display mode", async () => {
        await editSteps();
        await pressButton("Done");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });

    it("New card returns to the canvas with the card added", async () => {
        await editSteps();
        await pressButton("New card");
        await typeText("Name", "Shoes");
        await pressButton("Save");
        expect(getStepNames()).toEqual(["Wake", "Wash", "Eat", "Shoes"]);
    });

    it("New card shows the limit when the set has 50 cards", async () => {
        await editSteps({ cardIds: Array(50).fill("Wake") });
        await pressButton("New card");
        expect(screen.getByText("Steps can hold up to 50 cards")).toBeOnTheScreen();
    });

    it("Record voices opens the recorder", async () => {
        await editSteps();
        await pressButton("Record voices");
        expect(screen.getByRole("button", { name: "Record" })).toBeOnTheScreen();
    });

    it("Cover and rewards opens the options of the set", async () => {
        await editSteps();
        await pressButton("Cover and rewards");
        expect(screen.getByRole("heading", { name: "Rewards" })).toBeOnTheScreen();
    });

    it.each(["New card", "Record voices"])("%s is hidden under the card edit lock", async (name) => {
        await editSteps({ settings: { cardEditLock: true } });
        expect(screen.queryByRole("button", { name })).toBeNull();
    });
});
