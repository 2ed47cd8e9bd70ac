import { act, fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildMovieCard, buildPage, buildVoicedCard } from "@/test/helpers/builders";
import { setAppState } from "@/test/helpers/deviceEvents";
import { openTab, pressButton, pressControl } from "@/test/helpers/interactions";
import { advanceTime, getPlayedPaths, relaunchApp, renderApp } from "@/test/helpers/renderApp";

const database = buildDatabase({
    cards: [
        buildVoicedCard("Yes"),
        buildVoicedCard("No"),
        buildCard("Silent"),
        buildMovieCard("Wave"),
        buildMovieCard("Jump"),
        buildCard("Pencil"),
    ],
    pages: [
        buildPage("Home", ["Yes", "No", "Silent", "Wave", "Jump"]),
        buildPage("School", ["Pencil"]),
        buildPage("Empty"),
    ],
});

async function openTalk(settings) {
    const services = await renderApp({ database, settings });
    await openTab("Talk");
    return services;
}

function getTile(name) {
    return within(screen.getByRole("button", { name }));
}

function getVoiceListeners(services) {
    return services.voicePlayer.playVoice.mock.lastCall[1];
}

describe("voices", () => {
    it("plays the voice of a tapped card", async () => {
        const services = await openTalk();
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("plays the voice of a card that is pressed for 3 seconds", async () => {
        const services = await openTalk();
        await userEvent.longPress(screen.getByRole("button", { name: "Yes" }), { duration: 3000 });
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("plays nothing with sound off", async () => {
        const services = await openTalk({ soundOn: false });
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual([]);
    });

    it("plays nothing for a card without a voice", async () => {
        const services = await openTalk();
        await pressButton("Silent");
        expect(getPlayedPaths(services)).toEqual([]);
    });

    it("does not restart the voice that is playing", async () => {
        const services = await openTalk();
        await pressButton("Yes");
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("plays a voice again after it finished", async () => {
        const services = await openTalk();
        await pressButton("Yes");
        act(() => getVoiceListeners(services).onFinish());
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a", "media/Yes-3.m4a"]);
    });

    it("replaces the playing voice with that of another card", async () => {
        const services = await openTalk();
        await pressButton("Yes");
        await pressButton("No");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a", "media/No-3.m4a"]);
    });

    it.each([
        ["a silent card is tapped", () => pressButton("Silent")],
        ["another tab opens", () => openTab("Top")],
        ["the app enters the background", () => setAppState("background")],
    ])("stops the voice when %s", async (_event, interruptVoice) => {
        const services = await openTalk();
        await pressButton("Yes");
        await interruptVoice();
        expect(services.voicePlayer.stopVoice).toHaveBeenCalledTimes(1);
    });

    it("shows the muted icon on a card whose voice failed to play", async () => {
        const services = await openTalk();
        await pressButton("Yes");
        act(() => getVoiceListeners(services).onError());
        expect(getTile("Yes").getByTestId("muted-icon")).toBeOnTheScreen();
    });
});

describe("highlight", () => {
    it.each(["Yes", "Silent"])("marks the tapped card %s", async (name) => {
        await openTalk();
        await pressButton(name);
        expect(getTile(name).getByTestId("tile-border")).toBeOnTheScreen();
    });

    it("ends by itself on a silent card", async () => {
        await openTalk();
        await pressButton("Silent");
        await advanceTime(1000);
        expect(getTile("Silent").queryByTestId("tile-border")).toBeNull();
    });
});

describe("movies", () => {
    it("plays a tapped movie on its card, muted", async () => {
        await openTalk();
        await pressButton("Wave");
        expect(getTile("Wave").getByTestId("movie-player")).toHaveProp("isMuted", true);
    });

    it.each(["finish", "error"])("returns to the still on the player's %s event", async (eventName) => {
        await openTalk();
        await pressButton("Wave");
        fireEvent(screen.getByTestId("movie-player"), eventName);
        await advanceTime(0);
        expect(getTile("Wave").getByTestId("movie-badge", { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it("mounts a player only for the movie tapped last", async () => {
        await openTalk();
        await pressButton("Wave");
        await pressButton("Jump");
        expect(screen.getByTestId("movie-player")).toHaveProp("uri", "file:///documents/media/Jump-1.mp4");
    });
});

describe("pages", () => {
    it("selects the tab of the page that a swipe shows", async () => {
        await openTalk();
        fireEvent(screen.getByTestId("pager"), "pageIndexChange", 1);
        expect(screen.getByRole("tab", { name: "School" })).toBeSelected();
    });

    it("opens on the same page after a relaunch", async () => {
        const services = await openTalk();
        await pressControl("tab", "School");
        await relaunchApp(services);
        await openTab("Talk");
        expect(screen.getByRole("button", { name: "Pencil" })).toBeOnTheScreen();
    });

    it("shows the empty state on a page without cards", async () => {
        await openTalk();
        await pressControl("tab", "Empty");
        expect(screen.getByText("No cards on this page")).toBeOnTheScreen();
    });
});

it("makes its remembered page the page of a new card", async () => {
    await openTalk({ talkPageId: "School" });
    await openTab("Create a card");
    expect(screen.getByRole("checkbox", { name: "School" })).toBeChecked();
});

it("offers no editing action on a card", async () => {
    await openTalk();
    expect(screen.getByRole("button", { name: "Yes" }).props.accessibilityActions).toBeUndefined();
});
