import { screen } from "@testing-library/react-native";
import { buildCards, buildDatabase } from "@/test/helpers/builders";
import { pressButton } from "@/test/helpers/interactions";
import { renderApp } from "@/test/helpers/renderApp";
import { dragCardToCanvas } from "@/test/helpers/stepsEdit";

describe("check 4: build a step set", () => {
    it("shows 1 / 3 after three cards are dragged into a new set", async () => {
        await renderApp({ database: buildDatabase({ cards: buildCards(3) }) });
        await pressButton(/^Steps/);
        await pressButton("New");
        await pressButton("Edit steps");
        await dragCardToCanvas("Card 1", 0);
        await dragCardToCanvas("Card 2", 1);
        await dragCardToCanvas("Card 3", 2);
        await pressButton("Done");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });
});
