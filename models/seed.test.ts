import { getIds, TIMESTAMP } from "@/test/helpers/builders";
import { getMediaPaths, validateCard } from "./card";
import { createSeedDatabase } from "./seed";

const { cards, stepSets } = createSeedDatabase("en", TIMESTAMP);

it.each([
    ["en", "My cards"],
    ["ja", expect.stringMatching(/カード/)],
])("puts every card on one page that is named in %s", (language, name) => {
    expect(createSeedDatabase(language, TIMESTAMP).pages).toMatchObject([{ name, cardIds: getIds(cards) }]);
});

it("refers to no voice and no other file", () => {
    expect(cards.flatMap(getMediaPaths)).toEqual([]);
});

it("has only cards that pass validation", () => {
    expect(cards.map(validateCard)).toEqual(cards);
});

it("has no step set", () => {
    expect(stepSets).toEqual([]);
});

it("sets the timer of Rub hands", () => {
    expect(cards.find((card) => card.nameByLang.en === "Rub hands").timerSeconds).toBe(20);
});
