import { buildCard, getIds } from "@/test/helpers/builders";
import { getCardName, getMediaPaths, searchCards, validateCard } from "./card";

it.each([
    [{ en: "Soap", ja: "せっけん" }, "ja", "せっけん"],
    [{ en: "Soap", ja: "せっけん" }, "en", "Soap"],
    [{ en: "Soap" }, "ja", "Soap"],
    [{ en: "", ja: "せっけん" }, "en", "せっけん"],
])("getCardName of %j in %s is %s", (nameByLang, language, expected) => {
    expect(getCardName({ nameByLang }, language)).toBe(expected);
});

it("getMediaPaths omits a bundled image and an absent file", () => {
    const card = { visualPath: "bundled:soap", thumbnailPath: null, voicePath: "media/Soap-1.m4a" };

    expect(getMediaPaths(card)).toEqual(["media/Soap-1.m4a"]);
});

describe("validateCard", () => {
    it.each([
        { nameByLang: { en: "", ja: "せっけん" } },
        { nameByLang: { en: "👍".repeat(40), ja: undefined } },
        { text: "a".repeat(40) },
    ])("accepts %j", (fields) => {
        expect(validateCard(buildCard("Soap", fields))).toEqual(buildCard("Soap", fields));
    });

    it.each([
        { nameByLang: {} },
        { nameByLang: { en: " ", ja: "" } },
        { nameByLang: { en: "Soap", ja: "あ".repeat(41) } },
        { text: "a".repeat(41) },
    ])("throws invalidName for %j", (fields) => {
        expect(() => validateCard(buildCard("Soap", fields))).toThrow("invalidName");
    });

    it("throws for a field that a load would reject", () => {
        expect(() => validateCard(buildCard("Soap", { bgColor: "red" }))).toThrow("bgColor");
    });

    it("drops a field that is not in the schema", () => {
        expect(validateCard(buildCard("Soap", { pageIds: [] }))).toEqual(buildCard("Soap"));
    });
});

describe("searchCards", () => {
    const cards = [
        buildCard("wash", { nameByLang: { en: "Wash hands", ja: "てを あらう" } }),
        buildCard("toilet", { nameByLang: { en: "Dad's toilet", ja: "トイレ" } }),
    ];

    it.each([
        ["", ["wash", "toilet"]],
        ["WASH", ["wash"]],
        ["ｗａｓｈ", ["wash"]],
        [" hands\u3000wash ", ["wash"]],
        ["てをあらう", ["wash"]],
        ["アラウ", ["wash"]],
        ["といれ", ["toilet"]],
        ["ﾄｲﾚ", ["toilet"]],
        ["dad’s", ["toilet"]],
        ["wash toilet", []],
        ["handsて", []],
        [".*", []],
    ])("for %j finds %j", (query, expectedIds) => {
        expect(getIds(searchCards(cards, query))).toEqual(expectedIds);
    });
});
