import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildDatabase } from "@/test/helpers/builders";
import { PHONE_LANDSCAPE_SIZE, pressHardwareBack, setAppState, setWindowSize } from "@/test/helpers/deviceEvents";
import { openTab, pressButton, REPEAT_PRESS_INTERVAL_MS } from "@/test/helpers/interactions";
import { advanceTime, getPlayedPaths } from "@/test/helpers/renderApp";
import { buildStepsDatabase, finishSteps, getStep, openSteps } from "@/test/helpers/steps";

async function openAndCloseScreen(buttonName) {
    await pressButton(buttonName);
    await pressHardwareBack();
}

describe("opening", () => {
    it("focuses the first step", async () => {
        await openSteps();
        expect(getStep(1)).toBeSelected();
    });

    it("plays nothing", async () => {
        const services = await openSteps();
        expect(getPlayedPaths(services)).toEqual([]);
    });

    it.each([
        [false, 1],
        [true, 0],
    ])("with stepsEditLock %s shows %i pencil buttons", async (stepsEditLock, expectedCount) => {
        await openSteps({ settings: { stepsEditLock } });
        expect(screen.queryAllByRole("button", { name: "Edit steps" })).toHaveLength(expectedCount);
    });

    it.each([
        [false, "No cards yet – tap the pencil to add some"],
        [true, "No cards yet"],
    ])("an empty set with stepsEditLock %s shows '%s'", async (stepsEditLock, expectedText) => {
        await openSteps({ database: buildStepsDatabase([]), settings: { stepsEditLock } });
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it("shows 'No saved steps' without a step set", async () => {
        await openSteps({ database: buildDatabase() });
        expect(screen.getByText("No saved steps")).toBeOnTheScreen();
    });
});

describe("Finished", () => {
    it.each([
        [REPEAT_PRESS_INTERVAL_MS - 1, "2 / 3"],
        [REPEAT_PRESS_INTERVAL_MS, "3 / 3"],
    ])("pressed again after %i ms shows %s", async (intervalMs, expectedProgress) => {
        await openSteps();
        await pressButton("Finished");
        await advanceTime(intervalMs);
        await pressButton("Finished");
        expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
    });

    it("plays the next step's voice", async () => {
        const services = await openSteps();
        await pressButton("Finished");
        expect(getPlayedPaths(services)).toEqual(["media/Rub-3.m4a"]);
    });

    it("gives haptic feedback", async () => {
        const services = await openSteps();
        await pressButton("Finished");
        expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
    });

    it("on the last step focuses the first unfinished one", async () => {
        await openSteps();
        await pressButton("Step 3: Dry");
        await pressButton("Finished");
        expect(getStep(1)).toBeSelected();
    });

    it.each([
        [1, "Step 2 of 3"],
        [3, "All done"],
    ])("after %i steps announces '%s'", async (stepCount, expectedMessage) => {
        await openSteps();
        await finishSteps(stepCount);
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
    });
});

describe("Go back", () => {
    it("is disabled until a step is done", async () => {
        await openSteps();
        expect(screen.getByRole("button", { name: "Go back" })).toBeDisabled();
    });

    it.each([
        [1, "Step 1: Soap"],
        [3, "Step 3: Dry"],
    ])("after %i steps returns to '%s'", async (stepCount, expectedName) => {
        await openSteps();
        await finishSteps(stepCount);
        await pressButton("Go back");
        expect(screen.getByRole("button", { name: expectedName })).toBeSelected();
    });

    it("reverts one step on a double tap", async () => {
        await openSteps();
        await finishSteps(2);
        await pressButton("Go back");
        await pressButton("Go back");
        expect(screen.getByText("2 / 3")).toBeOnTheScreen();
    });
});

describe("the run", () => {
    it.each([
        ["Say", () => openAndCloseScreen("Say")],
        ["the close-up", () => openAndCloseScreen("Close-up")],
        ["the save view", () => openAndCloseScreen("Saved steps")],
        ["rotation", () => setWindowSize(PHONE_LANDSCAPE_SIZE)],
        ["the background", () => setAppState("background")],
    ])("continues after %s", async (_description, interruptRun) => {
        await openSteps();
        await finishSteps(1);
        await interruptRun();
        expect(screen.getByText("2 / 3")).toBeOnTheScreen();
    });

    it("resets on returning to Top", async () => {
        await openSteps();
        await finishSteps(1);
        await pressHardwareBack();
        await pressButton("Steps");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });

    it("resets on opening Create a card, which returns to Steps", async () => {
        await openSteps();
        await finishSteps(1);
        await openTab("Create a card");
        await pressButton("Cancel");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });

    it("resets on opening another tab", async () => {
        await openSteps();
        await finishSteps(1);
        await openTab("Talk");
        await advanceTime(REPEAT_PRESS_INTERVAL_MS);
        await openTab("Top");
        await pressButton("Steps");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });
});

describe("the wake lock", () => {
    function getHeldLockCount({ keepAwake }) {
        return keepAwake.acquireWakeLock.mock.results.filter(({ value }) => value.mock.calls.length === 0).length;
    }

    it("is held during a run", async () => {
        const services = await openSteps();
        expect(getHeldLockCount(services)).toBe(1);
    });

    it.each([
        ["every step is done", () => finishSteps(3)],
        ["another tab opens", () => openTab("Talk")],
    ])("is released when %s", async (_description, endRun) => {
        const services = await openSteps();
        await endRun();
        expect(getHeldLockCount(services)).toBe(0);
    });
});
