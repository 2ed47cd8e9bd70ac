import { screen } from "@testing-library/react-native";
import { TABLET_LANDSCAPE_SIZE } from "@/test/helpers/deviceEvents";
import { swipeRight } from "@/test/helpers/gestures";
import { pressButton } from "@/test/helpers/interactions";
import { getPlayedPaths } from "@/test/helpers/renderApp";
import { finishSteps, longPressElement, openSteps } from "@/test/helpers/steps";

const NOW_AND_NEXT = { settings: { stepsLayout: "nowAndNext" } };
const ONE_STEP = { settings: { stepsLayout: "oneStep" } };
const WIDE_LIST = { windowSize: TABLET_LANDSCAPE_SIZE };

describe.each([
    ["Now and next", NOW_AND_NEXT],
    ["One step", ONE_STEP],
    ["the wide list", WIDE_LIST],
])("the large card in %s", (_layout, options) => {
    it("plays its voice on a tap", async () => {
        const services = await openSteps(options);
        await pressButton("Now: Soap");
        expect(getPlayedPaths(services)).toEqual(["media/Soap-3.m4a"]);
    });

    it("shows the next step after a swipe", async () => {
        await openSteps(options);
        await swipeRight("focused-step");
        expect(screen.getByRole("button", { name: "Now: Rub" })).toBeOnTheScreen();
    });

    it("opens the close-up on a long press", async () => {
        await openSteps(options);
        await longPressElement(screen.getByRole("button", { name: "Now: Soap" }));
        expect(screen.getByTestId("card-viewer")).toBeOnTheScreen();
    });
});

it("One step shows no other step", async () => {
    await openSteps(ONE_STEP);
    expect(screen.queryByText("Rub")).toBeNull();
});

it("the wide list shows a tapped step on the large card", async () => {
    await openSteps(WIDE_LIST);
    await pressButton("Step 3: Dry");
    expect(screen.getByRole("button", { name: "Now: Dry" })).toBeOnTheScreen();
});

describe("the next step in Now and next", () => {
    it("plays its voice on a tap", async () => {
        const services = await openSteps(NOW_AND_NEXT);
        await pressButton("Next: Rub");
        expect(getPlayedPaths(services)).toEqual(["media/Rub-3.m4a"]);
    });

    it("does not replace the current step on a tap", async () => {
        await openSteps(NOW_AND_NEXT);
        await pressButton("Next: Rub");
        expect(screen.getByRole("button", { name: "Now: Soap" })).toBeOnTheScreen();
    });

    it("opens the close-up on a long press", async () => {
        await openSteps(NOW_AND_NEXT);
        await longPressElement(screen.getByRole("button", { name: "Next: Rub" }));
        expect(screen.getByTestId("card-viewer")).toBeOnTheScreen();
    });

    it("is 'All done' during the last step", async () => {
        await openSteps(NOW_AND_NEXT);
        await finishSteps(2);
        expect(screen.getByLabelText("Next: All done")).toBeOnTheScreen();
    });
});
