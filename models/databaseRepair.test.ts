import { buildCard, buildDatabase, buildPage, buildStepSet, getIds } from "@/test/helpers/builders";
import { repairDatabase } from "./databaseRepair";

const repairCollections = (collections) =>
    repairDatabase({ ...buildDatabase({ cards: [buildCard("Soap")] }), ...collections }, "en");

it("drops dangling and repeated card ids from a page", () => {
    const { pages } = repairCollections({ pages: [buildPage("Home", ["Soap", "deleted", "Soap"])] });

    expect(pages[0].cardIds).toEqual(["Soap"]);
});

it("drops a dangling step and keeps a repeated one", () => {
    const { stepSets } = repairCollections({ stepSets: [buildStepSet("Wash", ["Soap", "deleted", "Soap"])] });

    expect(stepSets[0].cardIds).toEqual(["Soap", "Soap"]);
});

it("keeps one card per id", () => {
    expect(getIds(repairCollections({ cards: [buildCard("Soap"), buildCard("Soap")] }).cards)).toEqual(["Soap"]);
});

it("creates the starter page when there is no page", () => {
    expect(repairCollections({ pages: [] }).pages).toMatchObject([{ name: "My cards", cardIds: [] }]);
});

it("sorts by order and renumbers", () => {
    const stepSets = [buildStepSet("Dry", [], { order: 7 }), buildStepSet("Wash", [], { order: 3 })];

    expect(repairCollections({ stepSets }).stepSets).toEqual([
        buildStepSet("Wash"),
        buildStepSet("Dry", [], { order: 1 }),
    ]);
});

it("gives a duplicate name a suffix that no other record has", () => {
    const stepSets = [buildStepSet("Wash"), buildStepSet("Wash", [], { id: "copy" }), buildStepSet("Wash (2)")];

    expect(repairCollections({ stepSets }).stepSets.map(({ name }) => name)).toEqual(["Wash", "Wash (3)", "Wash (2)"]);
});
