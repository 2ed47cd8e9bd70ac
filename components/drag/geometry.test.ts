import {
    findCellIndex,
    findDropTarget,
    getAutoScrollVelocity,
    getCellRect,
    getContentHeight,
    getDropIndex,
    getShiftedIndex,
    MAX_AUTO_SCROLL_VELOCITY,
} from "./geometry";

// The first cell is at (10, 60). The last row holds the cells 9 and 10.
const grid = {
    rect: { x: 0, y: 50, width: 320, height: 300 },
    padding: { x: 10, y: 10 },
    columnCount: 3,
    cellWidth: 100,
    cellHeight: 120,
    cellCount: 11,
};

describe("getCellRect", () => {
    it("subtracts scrollOffset", () => {
        expect(getCellRect(grid, 4, 30)).toEqual({ x: 110, y: 150, width: 100, height: 120 });
    });
});

describe("getContentHeight", () => {
    it("counts an incomplete last row and the padding", () => {
        expect(getContentHeight(grid)).toBe(500);
    });
});

describe("getDropIndex", () => {
    it.each([
        ["inside a cell", { x: 150, y: 200 }, 0, 4],
        ["inside a cell of a scrolled grid", { x: 150, y: 200 }, 120, 7],
        ["left of the grid", { x: -40, y: 200 }, 0, 3],
        ["right of the grid", { x: 900, y: 200 }, 0, 5],
        ["above a scrolled grid", { x: 50, y: -500 }, 140, 3],
        ["below the viewport", { x: 50, y: 900 }, 0, 6],
        ["after the last cell", { x: 300, y: 340 }, 200, 10],
    ])("returns the nearest visible cell for a point %s", (_description, point, scrollOffset, expected) => {
        expect(getDropIndex(grid, point, scrollOffset)).toBe(expected);
    });
});

describe("findCellIndex", () => {
    it("returns the cell that contains the point", () => {
        expect(findCellIndex(grid, { x: 250, y: 70 }, 0)).toBe(2);
    });

    it.each([
        ["in the padding", { x: 5, y: 100 }, 0],
        ["after the last cell", { x: 300, y: 300 }, 200],
        ["on a cell that is scrolled out of view", { x: 50, y: 40 }, 100],
    ])("returns null for a point %s", (_description, point, scrollOffset) => {
        expect(findCellIndex(grid, point, scrollOffset)).toBeNull();
    });

    it("returns null when cellCount is 0", () => {
        expect(findCellIndex({ ...grid, cellCount: 0 }, { x: 50, y: 100 }, 0)).toBeNull();
    });
});

describe("findDropTarget", () => {
    const left = { rect: { x: 0, y: 0, width: 100, height: 50 } };
    const right = { rect: { x: 100, y: 0, width: 100, height: 50 } };

    it.each([
        [{ x: 99, y: 0 }, left],
        [{ x: 100, y: 0 }, right],
        [{ x: 100, y: 50 }, null],
    ])("for %j returns %j", (point, expected) => {
        expect(findDropTarget([left, right], point)).toBe(expected);
    });
});

describe("getShiftedIndex", () => {
    it.each([
        [0, 2, [2, 0, 1, 3]],
        [3, 1, [0, 2, 3, 1]],
        [1, 1, [0, 1, 2, 3]],
        [4, 1, [0, 2, 3, 4]],
    ])("for a move from %i to %i gives %j", (fromIndex, toIndex, expected) => {
        expect([0, 1, 2, 3].map((index) => getShiftedIndex(index, fromIndex, toIndex))).toEqual(expected);
    });
});

describe("getAutoScrollVelocity", () => {
    it.each([
        [-100, -MAX_AUTO_SCROLL_VELOCITY],
        [0, -MAX_AUTO_SCROLL_VELOCITY],
        [28, -MAX_AUTO_SCROLL_VELOCITY / 4],
        [200, 0],
        [372, MAX_AUTO_SCROLL_VELOCITY / 4],
        [900, MAX_AUTO_SCROLL_VELOCITY],
    ])("at position %i of 400 is %i", (position, expected) => {
        expect(getAutoScrollVelocity(position, 400)).toBe(expected);
    });

    it("is 0 in the middle half of a short viewport", () => {
        expect(getAutoScrollVelocity(25, 80)).toBe(0);
    });
});
