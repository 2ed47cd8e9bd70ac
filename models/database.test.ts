import { buildCard, buildDatabase, buildPage, buildStepSet, getIds, TIMESTAMP } from "@/test/helpers/builders";
import { EMPTY_CARD_CONTENT } from "./card";
import { deleteCard, updateStepSetContent, upsertCard } from "./database";

const UPDATED_AT = "2027-06-01T00:00:00.000Z";

const content = { ...EMPTY_CARD_CONTENT, nameByLang: { en: "Foam" }, text: "Foam" };
const database = buildDatabase({
    cards: [buildCard("Soap", { isSeed: true }), buildCard("Towel")],
    pages: [buildPage("Home", ["Soap", "Towel"]), buildPage("School", ["Soap"])],
    stepSets: [
        buildStepSet("Wash", ["Soap", "Towel", "Soap"], { coverCardId: "Soap", rewardCardIds: ["Soap"] }),
        buildStepSet("Dry", ["Towel"]),
    ],
});

describe("upsertCard", () => {
    it("appends a card with a new id", () => {
        const { cards } = upsertCard(database, "new", content, UPDATED_AT);

        expect(cards[2]).toEqual({
            ...content,
            id: "new",
            isSeed: false,
            createdAt: UPDATED_AT,
            updatedAt: UPDATED_AT,
        });
    });

    it("replaces the content and keeps isSeed and createdAt", () => {
        const { cards } = upsertCard(database, "Soap", content, UPDATED_AT);

        expect(cards[0]).toEqual({ ...content, id: "Soap", isSeed: true, createdAt: TIMESTAMP, updatedAt: UPDATED_AT });
    });

    it("keeps the identity of the other cards", () => {
        expect(upsertCard(database, "Soap", content, UPDATED_AT).cards[1]).toBe(database.cards[1]);
    });
});

describe("deleteCard", () => {
    const { cards, pages, stepSets } = deleteCard(database, "Soap", UPDATED_AT);

    it("removes the card", () => {
        expect(getIds(cards)).toEqual(["Towel"]);
    });

    it("removes it from every page", () => {
        expect(pages).toMatchObject([{ cardIds: ["Towel"] }, { cardIds: [] }]);
    });

    it("removes it as a step, a cover and a reward", () => {
        expect(stepSets[0]).toMatchObject({
            cardIds: ["Towel"],
            coverCardId: null,
            rewardCardIds: [],
            updatedAt: UPDATED_AT,
        });
    });

    it("keeps the identity of a step set that does not use it", () => {
        expect(stepSets[1]).toBe(database.stepSets[1]);
    });
});

it("updateStepSetContent drops the id of a deleted card", () => {
    const { stepSets } = updateStepSetContent(database, "Dry", () => ({ cardIds: ["deleted", "Soap"] }), UPDATED_AT);

    expect(stepSets[1].cardIds).toEqual(["Soap"]);
});
