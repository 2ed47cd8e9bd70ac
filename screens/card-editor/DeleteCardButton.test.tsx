import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { openNewCard, openStoredCard } from "@/test/helpers/cardEditor";
import { pressButton, typeText } from "@/test/helpers/interactions";
import { readStoredData } from "@/test/helpers/renderApp";
import { openScreen } from "@/test/helpers/routes";

const database = buildDatabase({
    cards: [buildCard("Milk"), buildVoicedCard("Apple")],
    stepSets: [
        buildStepSet("Morning", ["Apple"]),
        buildStepSet("Bedtime"),
        buildStepSet("Homework", [], { rewardCardIds: ["Apple"] }),
    ],
});

describe("Delete card", () => {
    it("is not offered for a new card", async () => {
        await openNewCard();
        expect(screen.queryByRole("button", { name: "Delete card" })).toBeNull();
    });

    it("names the step sets that use the card", async () => {
        await openStoredCard("Apple", { database });
        await pressButton("Delete card");
        expect(screen.getByText(/these saved steps: Morning, Homework$/)).toBeOnTheScreen();
    });

    it("removes every reference to the card", async () => {
        const services = await openStoredCard("Apple", { database });
        await pressButton("Delete card");
        await pressButton("Delete");
        expect(JSON.stringify(await readStoredData(services, "database"))).not.toContain("Apple");
    });

    it("shows the new card count of an affected step set", async () => {
        await openStoredCard("Apple", { database });
        await pressButton("Delete card");
        await pressButton("Delete");
        await openScreen("the save view");
        expect(screen.getByRole("button", { name: "Morning, 0 cards" })).toBeOnTheScreen();
    });

    it("deletes nothing when the confirmation is cancelled", async () => {
        const services = await openStoredCard("Apple", { database });
        await pressButton("Delete card");
        await pressButton("Cancel");
        expect(await readStoredData(services, "database")).toEqual(database);
    });

    it("closes a changed editor without a second question", async () => {
        await openStoredCard("Apple", { database });
        await typeText("Name", "Pear");
        await pressButton("Delete card");
        await pressButton("Delete");
        expect(screen.getByRole("button", { name: "Milk" })).toBeOnTheScreen();
    });

    it("is refused for a card in a step set while the steps edit lock is on", async () => {
        await openStoredCard("Apple", { database, settings: { stepsEditLock: true } });
        await pressButton("Delete card");
        await pressButton("Delete");
        expect(screen.getByText("Steps editing is locked")).toBeOnTheScreen();
    });
});
