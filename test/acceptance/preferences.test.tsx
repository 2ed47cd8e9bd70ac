import { screen, within } from "@testing-library/react-native";
import { buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { getPlayedPaths, renderApp } from "@/test/helpers/renderApp";
import { openScreen } from "@/test/helpers/routes";
import { chooseSetting, setSwitch } from "@/test/helpers/settings";

const SIX_COLUMN_TILE_WIDTH = 53;

const database = buildDatabase({
    cards: [buildVoicedCard("Soap", { nameByLang: { en: "Soap", ja: "せっけん" } })],
    stepSets: [buildStepSet("Washing", ["Soap"])],
});

let services;

// Talk and Gallery are mounted before the setting changes, so they must update rather than mount with the new value.
beforeEach(async () => {
    services = await renderApp({ database });
    await openTab("Talk");
    await openTab("Gallery");
    await openTab("Settings");
});

/** Returns "name" and "picture" in the order in which the card shows them. */
function getCardParts(testId) {
    return screen
        .getByTestId(testId)
        .findAll(
            ({ type, props }) =>
                typeof type === "string" && (props.testID === "card-image" || props.children === "Soap"),
        )
        .map(({ props }) => (props.testID === "card-image" ? "picture" : "name"));
}

describe.each([
    ["Talk", "card-tile"],
    ["Gallery", "card-tile"],
    ["Steps", "card-tile"],
    ["Say", "card-tile"],
    ["edit mode", "card-tile"],
    ["the close-up", "card-viewer"],
])("a card in %s", (screenName, testId) => {
    it.each([
        ["Top", ["name", "picture"]],
        ["Bottom", ["picture", "name"]],
        ["Hidden", ["picture"]],
    ])("follows the card name position %s", async (position, expected) => {
        await chooseSetting("Card name", position);
        await openScreen(screenName);
        expect(getCardParts(testId)).toEqual(expected);
    });

    it("follows the card language", async () => {
        await chooseSetting("Card language", "日本語");
        await openScreen(screenName);
        expect(within(screen.getByTestId(testId)).getByText("せっけん")).toBeOnTheScreen();
    });
});

it.each(["Talk", "Gallery", "Steps", "Say"])("%s plays no voice once Sound is off", async (screenName) => {
    await setSwitch("Sound", false);
    await openScreen(screenName);
    await pressButton(/Soap$/);
    expect(getPlayedPaths(services)).toEqual([]);
});

it.each(["Talk", "Gallery", "Say"])("%s follows cards per row", async (screenName) => {
    await chooseSetting("Cards per row", "6");
    await openScreen(screenName);
    expect(screen.getByTestId("card-tile")).toHaveStyle({ width: SIX_COLUMN_TILE_WIDTH });
});

it("Steps follows the steps layout", async () => {
    await chooseSetting("Steps layout", "Now and next");
    await openScreen("Steps");
    expect(screen.getByRole("button", { name: "Now: Soap" })).toBeOnTheScreen();
});
