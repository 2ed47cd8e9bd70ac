import { buildCards, buildDatabase, buildPage, buildStepSet } from "@/test/helpers/builders";
import { selectOpenStepSet, selectUnfiledCardIds } from "./selectors";

it("selectUnfiledCardIds returns the cards that are on no page", () => {
    const pages = [buildPage("Home", ["Card 1"]), buildPage("School", ["Card 3"])];

    expect(selectUnfiledCardIds(buildDatabase({ cards: buildCards(3), pages }))).toEqual(["Card 2"]);
});

it.each([
    ["Dry", "Dry"],
    ["deleted", "Wash"],
    [null, "Wash"],
])("selectOpenStepSet with openStepSetId %s returns %s", (openStepSetId, expectedId) => {
    const database = buildDatabase({ stepSets: [buildStepSet("Wash"), buildStepSet("Dry")] });

    expect(selectOpenStepSet(database, openStepSetId).id).toBe(expectedId);
});

it("selectOpenStepSet returns undefined without step sets", () => {
    expect(selectOpenStepSet(buildDatabase(), null)).toBeUndefined();
});
