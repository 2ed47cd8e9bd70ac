import { IMAGE_CATEGORIES, loadImageCatalog, searchImages } from "./imageCatalog";

function searchEnglishNames(query) {
    return searchImages(loadImageCatalog(), query).map((image) => image.nameByLang.en);
}

describe("loadImageCatalog", () => {
    it("returns at least 600 images", () => {
        expect(loadImageCatalog().length).toBeGreaterThanOrEqual(600);
    });

    it("returns the same array on every call", () => {
        expect(loadImageCatalog()).toBe(loadImageCatalog());
    });

    it("has images in every category, in the order of IMAGE_CATEGORIES", () => {
        const categories = new Set(loadImageCatalog().map((image) => image.category));

        expect([...categories]).toEqual(IMAGE_CATEGORIES);
    });

    it.each([
        ["1F34C", { en: "banana", ja: "バナナ" }],
        ["0033-FE0F-20E3", { en: "3", ja: "3" }],
    ])("names image %s in both languages", (imageId, expectedNames) => {
        const image = loadImageCatalog().find(({ id }) => id === imageId);

        expect(image.nameByLang).toEqual(expectedNames);
    });
});

describe("searchImages", () => {
    it.each(["dog", "DOG", "ｄｏｇ", " dog ", "いぬ", "イヌ", "ｲﾇ", "犬"])("finds the dog for query %j", (query) => {
        expect(searchEnglishNames(query)).toContain("dog");
    });

    it.each([
        ["りんご", "red apple"],
        ["くるま", "automobile"],
        ["でんしゃ", "railway car"],
        ["がっこう", "school"],
        ["おふろ", "bathtub"],
        ["め", "eyes"],
        ["car", "automobile"],
    ])("ranks the image with alias %s first", (query, expectedName) => {
        expect(searchEnglishNames(query)[0]).toBe(expectedName);
    });

    it("ranks an equal name before a name that contains the query", () => {
        expect(searchEnglishNames("dog").slice(0, 2)).toEqual(["dog", "hot dog"]);
    });

    it("ranks a name match before a keyword match", () => {
        const keywordMatch = { searchNames: ["bread"], searchText: "bread|bakery" };
        const nameMatch = { searchNames: ["baked potato"], searchText: "baked potato" };

        expect(searchImages([keywordMatch, nameMatch], "bake")).toEqual([nameMatch, keywordMatch]);
    });

    it("matches one word of the query by name and another by keyword", () => {
        expect(searchEnglishNames("banana fruit")).toEqual(["banana"]);
    });

    it.each(["", "  "])("returns every image in catalog order for query %j", (query) => {
        expect(searchImages(loadImageCatalog(), query)).toEqual(loadImageCatalog());
    });

    it.each(["beer", "cigarette", "pistol"])("returns no image for query %s", (query) => {
        expect(searchEnglishNames(query)).toEqual([]);
    });
});
