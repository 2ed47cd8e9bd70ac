import { getGridLayout } from "./gridLayout";

const tileStyle = { textPosition: "bottom", fontScale: 1 };

it.each([
    [2, 175],
    [3, 114],
    [6, 53],
])("with %i cards per row a tile is %i points wide in a grid of 390", (columnCount, expected) => {
    expect(getGridLayout(390, columnCount, tileStyle).tileWidth).toBe(expected);
});

it("narrows a tile that would be higher than maxTileHeight", () => {
    expect(getGridLayout(844, 2, { ...tileStyle, textPosition: "hidden" }, 210).tileWidth).toBe(210);
});

it("has square cells when names are hidden", () => {
    const { cellWidth, cellHeight } = getGridLayout(390, 3, { ...tileStyle, textPosition: "hidden" });
    expect(cellHeight).toBe(cellWidth);
});

it("has taller cells at a larger system text size", () => {
    const { cellHeight } = getGridLayout(390, 3, { ...tileStyle, fontScale: 2 });
    expect(cellHeight).toBeGreaterThan(getGridLayout(390, 3, tileStyle).cellHeight);
});
