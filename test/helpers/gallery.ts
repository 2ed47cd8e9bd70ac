import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { pressButton } from "./interactions";

/** Double-taps a tile of the page that Gallery shows. */
export async function doubleTapCard(name) {
    await pressButton(name);
    await act(async () => fireGestureHandler(getByGestureTestId("card-double-tap")));
}
