import { buildCard, buildDatabase, buildPage, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { mergeDatabases } from "./databaseMerge";

const EARLIER = "2027-02-01T00:00:00.000Z";
const LATER = "2027-03-01T00:00:00.000Z";

function mergeCollection(collection, currentItems, recoveredItems, baseItems) {
    const wrapItems = (items) => buildDatabase({ pages: [], [collection]: items });
    return mergeDatabases(wrapItems(currentItems), wrapItems(recoveredItems), wrapItems(baseItems))[collection];
}

describe.each([
    ["cards", buildCard("Soap")],
    ["stepSets", buildStepSet("Wash")],
])("%s", (collection, original) => {
    const earlierEdit = { ...original, updatedAt: EARLIER };
    const laterEdit = { ...original, updatedAt: LATER };
    const added = { ...original, id: "added", order: 1 };

    it.each([
        ["an edit in current", [earlierEdit], [original], [earlierEdit]],
        ["an edit in recovered", [original], [earlierEdit], [earlierEdit]],
        ["the later edit in current", [laterEdit], [earlierEdit], [laterEdit]],
        ["the later edit in recovered", [earlierEdit], [laterEdit], [laterEdit]],
        ["an addition in current", [original, added], [original], [original, added]],
        ["an addition in recovered", [original], [original, added], [original, added]],
        ["a deletion in current", [], [original], []],
        ["a deletion in recovered", [original], [], []],
        ["an edit in recovered over a deletion", [], [earlierEdit], [earlierEdit]],
        ["an edit in current over a deletion", [earlierEdit], [], [earlierEdit]],
    ])("keep %s", (_title, current, recovered, expected) => {
        expect(mergeCollection(collection, current, recovered, [original])).toEqual(expected);
    });
});

it("prefers an edited starter card to an untouched one that was seeded later", () => {
    const untouched = buildCard("Soap", { isSeed: true, createdAt: LATER, updatedAt: LATER });
    const edited = buildCard("Soap", { isSeed: true, nameByLang: { en: "Foam" }, updatedAt: EARLIER });

    expect(mergeCollection("cards", [untouched], [edited], [])).toEqual([edited]);
});

it("does not restore a voice that the later edit deleted", () => {
    const silent = buildCard("Soap", { updatedAt: LATER });

    expect(mergeCollection("cards", [silent], [buildVoicedCard("Soap")], [])).toEqual([silent]);
});

it("applies the cards added to a page to its recovered name and order", () => {
    const recovered = { ...buildPage("Home", ["b", "a"]), name: "House" };

    const pages = mergeCollection(
        "pages",
        [buildPage("Home", ["a", "b", "c"])],
        [recovered],
        [buildPage("Home", ["a", "b"])],
    );

    expect(pages).toEqual([{ ...recovered, cardIds: ["b", "a", "c"] }]);
});

describe("a step set that was edited while one of its cards was unreadable", () => {
    const recovered = buildDatabase({
        cards: [buildCard("Soap"), buildCard("Towel")],
        stepSets: [buildStepSet("Wash", ["Towel", "Soap"], { coverCardId: "Soap", rewardCardIds: ["Soap"] })],
    });

    function mergeWithSteps(cardIds) {
        const stepSets = [buildStepSet("Wash", cardIds, { updatedAt: LATER })];
        return mergeDatabases(buildDatabase({ cards: [buildCard("Towel")], stepSets }), recovered, buildDatabase())
            .stepSets[0];
    }

    it("regains the card as a step, the cover and a reward", () => {
        expect(mergeWithSteps(["Towel", "Towel"])).toMatchObject({
            cardIds: ["Towel", "Soap", "Towel"],
            coverCardId: "Soap",
            rewardCardIds: ["Soap"],
        });
    });

    it("stays within 50 steps", () => {
        expect(mergeWithSteps(Array(50).fill("Towel")).cardIds).toHaveLength(50);
    });
});
