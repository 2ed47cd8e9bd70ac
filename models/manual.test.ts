import { buildCards, buildDatabase, TIMESTAMP } from "@/test/helpers/builders";
import { addManual } from "./manual";

const addNamedManual = (name) =>
    addManual(buildDatabase(), { name, pageId: "page", stepSetId: "set", cards: buildCards(2) }, TIMESTAMP);

it("adds the cards, a page and a step set in the same order", () => {
    const list = { name: "Teeth", cardIds: ["Card 1", "Card 2"] };

    expect(addNamedManual("Teeth")).toMatchObject({
        cards: buildCards(2),
        pages: [{ name: "My cards" }, list],
        stepSets: [list],
    });
});

it("shortens only the page's name to 30 characters", () => {
    const { pages, stepSets } = addNamedManual("a".repeat(40));

    expect([pages[1].name, stepSets[0].name]).toEqual(["a".repeat(30), "a".repeat(40)]);
});
