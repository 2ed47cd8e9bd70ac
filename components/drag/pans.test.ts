import { createHandlePan, createLongPressPan, createPullPan } from "./pans";

const rect = { x: 10, y: 50, width: 300, height: 400 };

it("limits a pan to the touches that start in its rectangle", () => {
    expect(createLongPressPan(rect, 500).config.hitSlop).toEqual({ left: -10, top: -50, width: 300, height: 400 });
});

it("limits a handle pan to the end of the rows", () => {
    expect(createHandlePan(rect, 56).config.hitSlop).toEqual({ left: -254, top: -50, width: 56, height: 400 });
});

it("activates a handle pan before Android's scroll slop of 8", () => {
    expect(createHandlePan(rect, 56).config.activeOffsetYEnd).toBeLessThan(8);
});

it.each([
    ["x", "activeOffsetYEnd"],
    ["y", "activeOffsetXEnd"],
])("leaves the other axis of a pull along %s to the scroll view", (axis, option) => {
    expect(createPullPan(rect, axis).config[option]).toBeUndefined();
});
