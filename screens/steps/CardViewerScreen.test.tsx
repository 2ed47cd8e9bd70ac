import { fireEvent, screen, within } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { buildCard, buildMovieCard } from "@/test/helpers/builders";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { pressButton } from "@/test/helpers/interactions";
import { buildStepsDatabase, openSteps } from "@/test/helpers/steps";

async function openCardViewer(card, settings) {
    await openSteps({ database: buildStepsDatabase([card, buildCard("Dry")]), settings });
    await pressButton("Close-up");
}

function getViewerImageUri() {
    return within(screen.getByTestId("card-viewer")).getByTestId("card-image").props.source[0].uri;
}

it("shows a photo at its full size", async () => {
    await openCardViewer(buildCard("Rub"));
    expect(getViewerImageUri()).toBe("file:///documents/media/Rub-1.jpg");
});

it("makes the status bar light", async () => {
    await openCardViewer(buildCard("Rub"));
    expect(screen.UNSAFE_getAllByType(StatusBar).map((statusBar) => statusBar.props.style)).toContain("light");
});

it.each([
    ["a tap", () => pressButton("Close")],
    ["Android's Back", pressHardwareBack],
])("closes on %s", async (_description, closeViewer) => {
    await openCardViewer(buildCard("Rub"));
    await closeViewer();
    expect(screen.queryByTestId("card-viewer")).toBeNull();
});

it.each([
    [true, false],
    [false, true],
])("with soundOn %s plays a movie with isMuted %s", async (soundOn, expectedIsMuted) => {
    await openCardViewer(buildMovieCard("Rub"), { soundOn });
    expect(screen.getByTestId("movie-player")).toHaveProp("isMuted", expectedIsMuted);
});

it("replaces the player on the tile", async () => {
    await openSteps({ database: buildStepsDatabase([buildMovieCard("Rub")]) });
    await pressButton("Step 1: Rub");
    await pressButton("Close-up");
    expect(screen.getAllByTestId("movie-player", { includeHiddenElements: true })).toHaveLength(1);
});

it("does not advance the step when the movie ends", async () => {
    await openCardViewer(buildMovieCard("Rub"));
    fireEvent(screen.getByTestId("movie-player"), "finish");
    await pressButton("Close");
    expect(screen.getByText("1 / 2")).toBeOnTheScreen();
});

it("shows the still of a movie that fails to play", async () => {
    await openCardViewer(buildMovieCard("Rub"));
    fireEvent(screen.getByTestId("movie-player"), "error");
    expect(getViewerImageUri()).toBe("file:///documents/media/Rub-2.jpg");
});
