import { screen, within } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { buildCard, buildCards, buildDatabase, buildMovieCard, buildStepSet } from "@/test/helpers/builders";
import { PHONE_SIZE, TABLET_LANDSCAPE_SIZE } from "@/test/helpers/deviceEvents";
import { performPan, swipeRight } from "@/test/helpers/gestures";
import { performAccessibilityAction, pressButton } from "@/test/helpers/interactions";
import { advanceTime, getPlayedPaths } from "@/test/helpers/renderApp";
import { countTileRenders } from "@/test/helpers/renderCounts";
import { buildStepsDatabase, getStep, longPressElement, openSteps } from "@/test/helpers/steps";

describe("a tap", () => {
    it("focuses the step", async () => {
        await openSteps();
        await pressButton("Step 2: Rub");
        expect(getStep(2)).toBeSelected();
    });

    it("gives the step the enlarged border", async () => {
        await openSteps();
        await pressButton("Step 2: Rub");
        expect(within(getStep(2)).getByTestId("tile-border").props.className).toContain("border-[5px]");
    });

    it("leaves a border on the step after its highlight ends", async () => {
        await openSteps({ settings: { soundOn: false } });
        await pressButton("Step 2: Rub");
        await advanceTime(1000);
        expect(getStep(2)).toContainElement(screen.getByTestId("tile-border"));
    });

    it.each([
        [true, ["media/Rub-3.m4a"]],
        [false, []],
    ])("with soundOn %s plays %j", async (soundOn, expectedPaths) => {
        const services = await openSteps({ settings: { soundOn } });
        await pressButton("Step 2: Rub");
        expect(getPlayedPaths(services)).toEqual(expectedPaths);
    });

    it("does not move the progress", async () => {
        await openSteps();
        await pressButton("Step 3: Dry");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });

    it.each([PHONE_SIZE, TABLET_LANDSCAPE_SIZE])("plays a movie in one muted player at %j", async (windowSize) => {
        await openSteps({ database: buildStepsDatabase([buildCard("Soap"), buildMovieCard("Rub")]), windowSize });
        await pressButton("Step 2: Rub");
        expect(screen.getByTestId("movie-player")).toHaveProp("isMuted", true);
    });
});

describe("a swipe", () => {
    it("only focuses an unfocused step", async () => {
        await openSteps();
        await swipeRight("step-1");
        expect(screen.getByRole("button", { name: "Step 2: Rub" })).toBeSelected();
    });

    it("completes the step that the previous swipe focused", async () => {
        await openSteps();
        await swipeRight("step-1");
        await swipeRight("step-1");
        expect(within(getStep(2)).getByTestId("done-mark")).toBeOnTheScreen();
    });

    it("completes only one occurrence of a repeated card", async () => {
        const stepSets = [buildStepSet("Wash", ["Soap", "Soap"])];
        await openSteps({ database: buildDatabase({ cards: [buildCard("Soap")], stepSets }) });
        await swipeRight("step-0");
        expect(screen.getAllByTestId("done-mark")).toHaveLength(1);
    });

    it("stops the movie of the step that loses the focus", async () => {
        await openSteps({ database: buildStepsDatabase([buildMovieCard("Soap"), buildCard("Rub")]) });
        await pressButton("Step 1: Soap");
        await swipeRight("step-1");
        expect(screen.queryByTestId("movie-player")).toBeNull();
    });
});

it.each([
    [300, 1],
    [1000, 0],
])("a 400 ms press with longPressDurationMs %i opens %i close-ups", async (longPressDurationMs, expectedCount) => {
    await openSteps({ settings: { longPressDurationMs } });
    await longPressElement(getStep(1), 400);
    expect(screen.queryAllByTestId("card-viewer")).toHaveLength(expectedCount);
});

describe("accessibility", () => {
    it("completes the focused step with the Finished action", async () => {
        await openSteps();
        await performAccessibilityAction(getStep(1), "Finished");
        expect(getStep(1)).toHaveAccessibleName("Step 1, done: Soap");
    });

    it("opens the close-up with the Close-up action", async () => {
        await openSteps();
        await performAccessibilityAction(getStep(2), "Close-up");
        expect(within(screen.getByTestId("card-viewer")).getByText("Rub")).toBeOnTheScreen();
    });

    it("labels a step whose name is hidden", async () => {
        await openSteps({ settings: { textPosition: "hidden" } });
        expect(getStep(1)).toHaveAccessibleName("Step 1: Soap");
    });
});

it.each([
    ["a completed step", 1, () => swipeRight("step-0")],
    ["a tap", 0, () => pressButton("Step 3: Dry")],
])("%s scrolls the list %i times", async (_description, expectedCount, performAction) => {
    await openSteps();
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset").mockClear();
    await performAction();
    expect(scrollToOffset).toHaveBeenCalledTimes(expectedCount);
});

describe.each([
    ["the list", PHONE_SIZE, 2],
    ["the wide layout", TABLET_LANDSCAPE_SIZE, 3],
])("tile renders in %s of a 50-step set", (_layout, windowSize, expectedCount) => {
    const database = buildStepsDatabase(buildCards(50));

    it.each([
        ["a tap", () => pressButton("Step 3: Card 3")],
        ["a swipe", () => swipeRight("step-0")],
        ["Finished", () => pressButton("Finished")],
    ])(`%s renders ${expectedCount} tiles`, async (_description, performAction) => {
        await openSteps({ database, windowSize });
        expect(await countTileRenders(performAction)).toBe(expectedCount);
    });

    it("a swipe in progress renders no tile", async () => {
        await openSteps({ database, windowSize });
        expect(await countTileRenders(() => performPan("step-0", { translationX: 160, isCancelled: true }))).toBe(0);
    });
});
