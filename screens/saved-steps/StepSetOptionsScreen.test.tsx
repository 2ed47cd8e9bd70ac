import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { pressButton, typeText } from "@/test/helpers/interactions";
import { readStoredData } from "@/test/helpers/renderApp";
import { chooseStepSetAction, openSaveView } from "@/test/helpers/savedSteps";

const cards = [
    buildCard("Wake"),
    buildCard("Tablet"),
    buildCard("Park"),
    buildCard("Snack", { nameByLang: { en: "Snack", ja: "おやつ" } }),
];

/** "Snack" is unfiled. */
async function openOptions(stepSetOverrides) {
    const pages = [buildPage("Home", ["Wake", "Tablet"]), buildPage("Outside", ["Park"])];
    const stepSets = [buildStepSet("Morning", ["Wake"], stepSetOverrides)];
    const services = await openSaveView({ database: buildDatabase({ cards, pages, stepSets }) });
    await chooseStepSetAction("Morning", "Cover and rewards");
    return services;
}

async function readStoredStepSet(services) {
    const { stepSets } = await readStoredData(services, "database");
    return stepSets[0];
}

describe("the cover", () => {
    it.each(["Tablet", "Park", "Snack"])("can be %s, whichever page it is on", async (name) => {
        const services = await openOptions();
        await pressButton("Choose a cover, Wake");
        await pressButton(name);
        expect(await readStoredStepSet(services)).toMatchObject({ coverCardId: name });
    });

    it("returns to the first card", async () => {
        await openOptions({ coverCardId: "Park" });
        await pressButton("Use the first card");
        expect(screen.getByRole("button", { name: "Choose a cover, Wake" })).toBeOnTheScreen();
    });
});

describe("rewards", () => {
    it("appends a chosen card", async () => {
        const services = await openOptions({ rewardCardIds: ["Park"] });
        await pressButton("Add a reward");
        await pressButton("Snack");
        expect(await readStoredStepSet(services)).toMatchObject({ rewardCardIds: ["Park", "Snack"] });
    });

    it("holds a card once", async () => {
        const services = await openOptions({ rewardCardIds: ["Park"] });
        await pressButton("Add a reward");
        await pressButton("Park");
        expect(await readStoredStepSet(services)).toMatchObject({ rewardCardIds: ["Park"] });
    });

    it("removes a reward", async () => {
        const services = await openOptions({ rewardCardIds: ["Park", "Snack"] });
        await pressButton("Remove Park");
        expect(await readStoredStepSet(services)).toMatchObject({ rewardCardIds: ["Snack"] });
    });

    it("offers no fourth reward", async () => {
        await openOptions({ rewardCardIds: ["Park", "Snack", "Tablet"] });
        expect(screen.queryByRole("button", { name: "Add a reward" })).toBeNull();
    });
});

describe("searching in the card picker", () => {
    it.each(["SNA", "オヤツ"])("finds one card for %s", async (query) => {
        await openOptions();
        await pressButton("Add a reward");
        await typeText("Search cards", query);
        expect(screen.getByTestId("card-tile")).toHaveTextContent(/Snack/);
    });

    it("says when nothing matches", async () => {
        await openOptions();
        await pressButton("Add a reward");
        await typeText("Search cards", "zebra");
        expect(screen.getByText("No cards found")).toBeOnTheScreen();
    });
});
