import { screen, within } from "@testing-library/react-native";
import { buildMovieCard } from "@/test/helpers/builders";
import { swipeRight } from "@/test/helpers/gestures";
import { pressButton } from "@/test/helpers/interactions";
import { buildStepsDatabase, getStep, longPressElement, openSteps } from "@/test/helpers/steps";

describe("check 5: run through the set", () => {
    beforeEach(async () => {
        await openSteps();
        await pressButton("Step 1: Soap");
        await swipeRight("step-0");
    });

    it("dims card 1", () => {
        const tile = within(getStep(1)).getByTestId("step-tile", { includeHiddenElements: true });
        expect(tile).toHaveStyle({ opacity: 0.4 });
    });

    it("focuses card 2", () => {
        expect(getStep(2)).toBeSelected();
    });

    it("updates the progress", () => {
        expect(screen.getByText("2 / 3")).toBeOnTheScreen();
    });

    it("shows 'All done' after the third swipe", async () => {
        await swipeRight("step-1");
        await swipeRight("step-2");
        expect(screen.getByRole("heading", { name: "All done" })).toBeOnTheScreen();
    });
});

describe("check 6: close up a movie", () => {
    it("plays the movie in the close-up after a long press", async () => {
        await openSteps({ database: buildStepsDatabase([buildMovieCard("Rub")]) });
        await longPressElement(getStep(1));
        const moviePlayer = within(screen.getByTestId("card-viewer")).getByTestId("movie-player");
        expect(moviePlayer).toHaveProp("uri", "file:///documents/media/Rub-1.mp4");
    });
});
