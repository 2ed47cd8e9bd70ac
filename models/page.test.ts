import { buildDatabase, buildPage } from "@/test/helpers/builders";
import {
    addCardToPage,
    addPage,
    deletePage,
    moveCardToPage,
    removeCardFromPage,
    renamePage,
    setCardPages,
} from "./page";

const { pages } = buildDatabase({ pages: [buildPage("Home", ["a", "b"]), buildPage("School", ["b", "c"])] });

const getCardIds = (changedPages) => changedPages.map((page) => page.cardIds.join(""));

it("addPage appends a page with a unique name", () => {
    const page = { id: "new", name: "Home", cardIds: [] };

    expect(addPage(pages, page)[2]).toEqual({ ...page, name: "Home (2)", order: 2 });
});

describe("renamePage", () => {
    it.each([
        ["School", "School (2)"],
        ["a".repeat(30), "a".repeat(30)],
    ])("to %s gives %s", (name, expected) => {
        expect(renamePage(pages, "Home", name)[0].name).toBe(expected);
    });

    it("throws invalidName for 31 characters", () => {
        expect(() => renamePage(pages, "Home", "a".repeat(31))).toThrow("invalidName");
    });

    it("keeps the record when the name is the current one", () => {
        expect(renamePage(pages, "Home", " Home ")[0]).toBe(pages[0]);
    });
});

it("deletePage renumbers the remaining pages", () => {
    expect(deletePage(pages, "Home")).toMatchObject([{ id: "School", order: 0 }]);
});

it("deletePage throws lastPage for the only page", () => {
    expect(() => deletePage([pages[0]], "Home")).toThrow("lastPage");
});

it.each([
    ["a", ["ab", "bca"]],
    ["b", ["ab", "bc"]],
])("addCardToPage puts card %s on the page at most once", (cardId, expected) => {
    expect(getCardIds(addCardToPage(pages, cardId, "School"))).toEqual(expected);
});

it.each([
    ["a", "School", ["b", "bca"]],
    ["b", "School", ["a", "bc"]],
    ["a", "Home", ["ab", "bc"]],
])("moveCardToPage of card %s from Home to %s gives %j", (cardId, toPageId, expected) => {
    expect(getCardIds(moveCardToPage(pages, cardId, "Home", toPageId))).toEqual(expected);
});

it("removeCardFromPage leaves the card on other pages", () => {
    expect(getCardIds(removeCardFromPage(pages, "b", "Home"))).toEqual(["a", "bc"]);
});

it.each([
    [
        ["Home", "School"],
        ["ab", "bca"],
    ],
    [[], ["b", "bc"]],
])("setCardPages to %j gives %j", (pageIds, expected) => {
    expect(getCardIds(setCardPages(pages, "a", pageIds))).toEqual(expected);
});
