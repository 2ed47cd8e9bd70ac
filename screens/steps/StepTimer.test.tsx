import { screen } from "@testing-library/react-native";
import { buildCard } from "@/test/helpers/builders";
import { PHONE_LANDSCAPE_SIZE, setAppState, setWindowSize } from "@/test/helpers/deviceEvents";
import { pressButton } from "@/test/helpers/interactions";
import { advanceTime } from "@/test/helpers/renderApp";
import { buildStepsDatabase, finishSteps, openSteps } from "@/test/helpers/steps";

const database = buildStepsDatabase([buildCard("Soap"), buildCard("Rub", { timerSeconds: 10 }), buildCard("Dry")]);

async function startTimer(settings) {
    await openSteps({ database, settings });
    await advanceTime(2000);
    await finishSteps(1);
}

it("shows no timer for a step without one", async () => {
    await openSteps({ database });
    expect(screen.queryByRole("timer")).toBeNull();
});

it.each(["list", "nowAndNext", "oneStep"])("starts when the step is focused in the %s layout", async (stepsLayout) => {
    await startTimer({ stepsLayout });
    expect(screen.getByRole("timer")).toHaveAccessibleName("Time left: 0:10");
});

it.each([
    [3000, "Time left: 0:07"],
    [12_000, "Time left: 0:00"],
])("after %i ms shows '%s'", async (elapsedMs, expectedName) => {
    await startTimer();
    await advanceTime(elapsedMs);
    expect(screen.getByRole("timer")).toHaveAccessibleName(expectedName);
});

it("does not advance the step when it ends", async () => {
    await startTimer();
    await advanceTime(12_000);
    expect(screen.getByText("2 / 3")).toBeOnTheScreen();
});

it.each([
    ["a tap on the focused step", () => pressButton("Step 2: Rub")],
    ["rotation", () => setWindowSize(PHONE_LANDSCAPE_SIZE)],
])("continues after %s", async (_description, performAction) => {
    await startTimer();
    await advanceTime(3000);
    await performAction();
    expect(screen.getByRole("timer")).toHaveAccessibleName("Time left: 0:07");
});

it("includes the time in the background, where no interval fires", async () => {
    await startTimer();
    await setAppState("background");
    jest.setSystemTime(Date.now() + 6000);
    await setAppState("active");
    await advanceTime(250);
    expect(screen.getByRole("timer")).toHaveAccessibleName("Time left: 0:04");
});

it("shows no timer for a done step", async () => {
    await startTimer();
    await finishSteps(1);
    await pressButton("Step 2, done: Rub");
    expect(screen.queryByRole("timer")).toBeNull();
});
