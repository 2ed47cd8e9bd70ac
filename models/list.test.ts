import { hasSameItems, moveItem } from "./list";

it.each([
    [0, 2, "bca"],
    [2, 0, "cab"],
    [1, 1, "abc"],
])("moveItem moves index %i to index %i", (fromIndex, toIndex, expected) => {
    expect(moveItem([..."abc"], fromIndex, toIndex)).toEqual([...expected]);
});

it.each([
    [3, 0],
    [-1, 0],
    [0, 3],
    [0, -1],
])("moveItem throws for fromIndex %i and toIndex %i", (fromIndex, toIndex) => {
    expect(() => moveItem([..."abc"], fromIndex, toIndex)).toThrow(RangeError);
});

it.each([
    [[1, 2], [1, 2], true],
    [[1, 2], [2, 1], false],
    [[1], [1, 2], false],
    [[{}], [{}], false],
])("hasSameItems(%j, %j) is %s", (left, right, expected) => {
    expect(hasSameItems(left, right)).toBe(expected);
});
