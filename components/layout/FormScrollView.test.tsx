import { fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";
import { FormScrollView } from "./FormScrollView";

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

function showKeyboard({ inputY, offset }) {
    ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_ancestor, callback) => callback(0, inputY, 200, INPUT_HEIGHT),
    });
    render(<FormScrollView testID="form" />);
    fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
    fireEvent.scroll(screen.getByTestId("form"), { nativeEvent: { contentOffset: { y: offset } } });
    DeviceEventEmitter.emit("keyboardDidShow", {});
}

afterEach(() => jest.clearAllMocks());

it("scrolls an input that the keyboard covers to 16 points above the keyboard", () => {
    showKeyboard({ inputY: 400, offset: 0 });
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 164 });
});

it("does not scroll when the input is visible", () => {
    showKeyboard({ inputY: 400, offset: 200 });
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
