import { renderHook } from "@testing-library/react-native";
import { PHONE_SIZE, setWindowSize } from "@/test/helpers/deviceEvents";
import { useRowHeight } from "./useRowHeight";

it.each([
    [1, 68],
    [2, 112],
    [3.6, 112],
])("at the system text scale %d a row is %d points high", (fontScale, expectedHeight) => {
    setWindowSize({ ...PHONE_SIZE, fontScale });
    expect(renderHook(useRowHeight).result.current).toBe(expectedHeight);
});
