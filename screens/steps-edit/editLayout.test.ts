import { findListedCardIndex, getEditLayout } from "./editLayout";

function buildLayout(overrides = {}) {
    return getEditLayout({
        size: { width: 390, height: 700 },
        isWide: false,
        tileStyle: { textPosition: "bottom", fontScale: 1 },
        stepCount: 3,
        listedCardCount: 10,
        rowHeight: 68,
        actionBarHeight: 60,
        pickerHeight: 49,
        ...overrides,
    });
}

describe("getEditLayout", () => {
    it("fills the height with the canvas, the two bars and the card list", () => {
        const { canvasGrid, cardList } = buildLayout();
        expect(canvasGrid.rect.height + 60 + 49 + cardList.grid.rect.height).toBe(700);
    });

    it("puts the card list below the canvas", () => {
        const { canvasGrid, cardList } = buildLayout();
        expect(cardList.grid.rect.y).toBeGreaterThan(canvasGrid.rect.y + canvasGrid.rect.height);
    });

    it("puts the card list in the right half when isWide is true", () => {
        const { cardList } = buildLayout({ isWide: true, size: { width: 1000, height: 700 } });
        expect(cardList.grid.rect).toEqual({ x: 500, y: 49, width: 500, height: 651 });
    });

    it.each([
        [700, 8],
        [300, 4],
    ])("at height %i has blocks of %i cards", (height, expected) => {
        expect(buildLayout({ size: { width: 390, height } }).cardList.blockSize).toBe(expected);
    });
});

describe("findListedCardIndex in a horizontal list", () => {
    const blockWidth = 346;

    it.each([
        ["the second row", { x: 150, y: 650 }, 0, 5],
        ["the visible edge of the next block", { x: 380, y: 500 }, 0, 8],
        ["a block that was scrolled in", { x: 150, y: 500 }, blockWidth, 9],
        ["an empty cell of the last block", { x: 250, y: 500 }, blockWidth, null],
        ["the canvas", { x: 150, y: 100 }, 0, null],
    ])("handles a point on %s", (_description, point, scrollOffset, expected) => {
        expect(findListedCardIndex(buildLayout().cardList, point, scrollOffset)).toBe(expected);
    });
});
