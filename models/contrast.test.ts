import { getContrastingColor } from "./contrast";

it.each([
    ["#FFFFFF", "black"],
    ["#000000", "white"],
    ["#FFE680", "black"],
    ["#005FC7", "white"],
    ["#ff0000", "black"],
    ["#757575", "white"],
    ["#767676", "black"],
])("getContrastingColor(%s) is %s", (backgroundColor, expectedColor) => {
    expect(getContrastingColor(backgroundColor)).toBe(expectedColor);
});
