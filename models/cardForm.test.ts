import { buildCard, buildPage } from "@/test/helpers/builders";
import {
    createCardFormSchema,
    fillEmptyNames,
    getCardFormValues,
    getFirstSelectedPageId,
    getNewCardFormValues,
} from "./cardForm";
import { UNFILED_PAGE_ID } from "./page";
import { TEXT_VISUAL } from "./visual";

const pages = [buildPage("Home"), buildPage("School", ["Apple"])];

describe("createCardFormSchema", () => {
    const validValues = { ...getNewCardFormValues(pages, null), nameByLang: { en: "Apple", ja: "" } };

    it.each([
        ["a name of 40 multi-code-point emoji", { nameByLang: { en: "👨‍👩‍👧".repeat(40), ja: "" } }],
        ["text of 40 characters", { visualSource: "text", text: "あ".repeat(40) }],
        ["overlong text that a photo has replaced", { visualSource: "album", text: "a".repeat(41) }],
    ])("accepts %s", (_description, overrides) => {
        expect(createCardFormSchema("en").safeParse({ ...validValues, ...overrides }).success).toBe(true);
    });

    it.each([
        [{ en: "", ja: "りんご" }, ["nameByLang", "en"], "blank"],
        [{ en: "Apple", ja: "あ".repeat(41) }, ["nameByLang", "ja"], "tooLong"],
    ])("refuses the names %j at %j as %s", (nameByLang, path, message) => {
        const { error } = createCardFormSchema("en").safeParse({ ...validValues, nameByLang });
        expect(error.issues).toMatchObject([{ path, message }]);
    });
});

describe("getNewCardFormValues", () => {
    it.each([
        ["School", ["School"]],
        [null, ["Home"]],
        ["Deleted", ["Home"]],
        [UNFILED_PAGE_ID, []],
    ])("with lastViewedPageId %s selects %j", (lastViewedPageId, expectedPageIds) => {
        expect(getNewCardFormValues(pages, lastViewedPageId).pageIds).toEqual(expectedPageIds);
    });
});

describe("getCardFormValues", () => {
    it("selects the pages that hold the card", () => {
        expect(getCardFormValues(buildCard("Apple"), pages, "en").pageIds).toEqual(["School"]);
    });

    it.each([
        ["album", {}],
        ["imageLibrary", { visualPath: "bundled:1F34E" }],
        ["text", { ...TEXT_VISUAL, text: "Eat" }],
        ["text", { ...TEXT_VISUAL, text: "Apple", bgColor: "#FFE066" }],
        ["none", { ...TEXT_VISUAL, text: "Apple" }],
    ])("infers visualSource %s from %j", (expectedSource, overrides) => {
        expect(getCardFormValues(buildCard("Apple", overrides), pages, "en").visualSource).toBe(expectedSource);
    });
});

describe("fillEmptyNames", () => {
    it("shortens a suggestion to the name limit", () => {
        expect(fillEmptyNames({ en: "", ja: "" }, { en: "", ja: "あ".repeat(50) }).ja).toBe("あ".repeat(40));
    });

    it("keeps a previous suggestion that was edited", () => {
        const names = fillEmptyNames(
            { en: "My dog", ja: "イヌ" },
            { en: "cat", ja: "ネコ" },
            { en: "dog", ja: "イヌ" },
        );
        expect(names).toEqual({ en: "My dog", ja: "ネコ" });
    });
});

describe("getFirstSelectedPageId", () => {
    it("follows the order of the pages", () => {
        expect(getFirstSelectedPageId(pages, ["School", "Home"])).toBe("Home");
    });
});
