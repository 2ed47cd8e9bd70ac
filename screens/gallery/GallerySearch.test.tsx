import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildVoicedCard } from "@/test/helpers/builders";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { doubleTapCard, getTileNames, openGallery } from "@/test/helpers/gallery";
import { openTab, pressButton, typeText } from "@/test/helpers/interactions";
import { getPlayedPaths } from "@/test/helpers/renderApp";

const database = buildDatabase({
    cards: [
        buildCard("Stop"),
        buildVoicedCard("Bag", { nameByLang: { en: "Bag", ja: "かばん" } }),
        buildCard("Orphan"),
    ],
    pages: [buildPage("Home", ["Stop"]), buildPage("School", ["Bag"])],
});

async function searchGallery(query, settings) {
    const services = await openGallery({ database, settings });
    await pressButton("Search cards");
    await typeText("Search cards", query);
    return services;
}

it.each([
    ["ｂａｇ", ["Bag"]],
    ["カバン", ["Bag"]],
    ["orph", ["Orphan"]],
    [" ", ["Stop", "Bag", "Orphan"]],
])("lists the cards of every page that match %j", async (query, expected) => {
    await searchGallery(query);
    expect(getTileNames()).toEqual(expected);
});

it("shows an empty state when nothing matches", async () => {
    await searchGallery("zebra");
    expect(screen.getByText("No cards found")).toBeOnTheScreen();
});

it("plays a tapped result", async () => {
    const services = await searchGallery("bag");
    await pressButton("Bag");
    expect(getPlayedPaths(services)).toEqual(["media/Bag-3.m4a"]);
});

it("opens a double-tapped result in the editor", async () => {
    await searchGallery("bag");
    await doubleTapCard("Bag");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bag");
});

it("opens no editor under the card edit lock", async () => {
    await searchGallery("bag", { cardEditLock: true });
    await doubleTapCard("Bag");
    expect(screen.queryByLabelText("Name")).toBeNull();
});

it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["Android's Back", pressHardwareBack],
])("returns to the pages on %s", async (_control, closeSearch) => {
    await searchGallery("bag");
    await closeSearch();
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

it("returns to the pages when a card is created", async () => {
    await searchGallery("bag");
    await openTab("Create a card");
    await typeText("Name", "Shoes");
    await pressButton("Save");
    expect(getTileNames()).toEqual(["Stop", "Shoes"]);
});
