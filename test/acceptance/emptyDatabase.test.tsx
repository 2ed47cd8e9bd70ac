import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { doubleTapCard } from "@/test/helpers/gallery";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { readStoredData, relaunchApp } from "@/test/helpers/renderApp";
import { openScreen } from "@/test/helpers/routes";
import { chooseStepSetAction, openSaveView } from "@/test/helpers/savedSteps";

describe("with every card and step set deleted", () => {
    let services;

    beforeEach(async () => {
        const database = buildDatabase({ cards: [buildCard("Soap")], stepSets: [buildStepSet("Washing", ["Soap"])] });
        services = await openSaveView({ database });
        await chooseStepSetAction("Washing", "Delete");
        await pressButton("Delete");

        await openTab("Gallery");
        await doubleTapCard("Soap");
        await pressButton("Delete card");
        await pressButton("Delete");
        await openTab("Top");
    });

    it.each([
        ["Steps", "No saved steps"],
        ["the save view", "No saved steps"],
        ["the step-name manager", "No saved steps"],
        ["Talk", "No cards on this page"],
        ["Gallery", "No cards on this page"],
    ])("%s shows %s", async (screenName, text) => {
        await openScreen(screenName);
        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it("Top names no step set", () => {
        expect(screen.getByRole("button", { name: "Steps, One step at a time" })).toBeOnTheScreen();
    });

    it("edit mode of a new step set shows an empty card list", async () => {
        await openScreen("Steps");
        await pressButton("New");
        await pressButton("Edit steps");
        expect(screen.getByText("No cards on this page")).toBeOnTheScreen();
    });

    it("a relaunch does not reseed", async () => {
        await relaunchApp(services);
        expect(await readStoredData(services, "database")).toEqual(buildDatabase());
    });
});
