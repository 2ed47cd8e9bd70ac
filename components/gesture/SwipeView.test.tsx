import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Text } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { performPan, swipeRight } from "@/test/helpers/gestures";
import { advanceTime } from "@/test/helpers/renderApp";
import { SwipeView } from "./SwipeView";

function buildSwipeView(props) {
    return (
        <SwipeView direction="right" testID="row" onSwipe={() => {}} {...props}>
            <Text>Row</Text>
        </SwipeView>
    );
}

async function renderSwipeView(props) {
    const onSwipe = jest.fn();
    render(buildSwipeView({ onSwipe, ...props }));
    await advanceTime(0);
    return onSwipe;
}

it.each([
    ["a swipe to the right", "right", { translationX: 100 }],
    ["a swipe to the left", "left", { translationX: -100 }],
    ["a slanted swipe", "right", { translationX: 100, translationY: 90 }],
])("reports %s", async (_description, direction, pan) => {
    const onSwipe = await renderSwipeView({ direction });
    await performPan("row", pan);
    expect(onSwipe).toHaveBeenCalledTimes(1);
});

it.each([
    ["a short swipe", { translationX: 30 }],
    ["a swipe in the opposite direction", { translationX: -100 }],
    ["a cancelled swipe", { translationX: 100, isCancelled: true }],
])("ignores %s", async (_description, pan) => {
    const onSwipe = await renderSwipeView();
    await performPan("row", pan);
    expect(onSwipe).not.toHaveBeenCalled();
});

it("ignores a swipe while isDisabled", async () => {
    const onSwipe = await renderSwipeView({ isDisabled: true });
    await swipeRight("row");
    expect(onSwipe).not.toHaveBeenCalled();
});

it("discards a swipe during which recyclingKey changes", async () => {
    const onSwipe = await renderSwipeView({ recyclingKey: 1 });
    act(() => getByGestureTestId("row").handlers.onBegin());
    screen.rerender(buildSwipeView({ onSwipe, recyclingKey: 2 }));
    await advanceTime(0);

    act(() => getByGestureTestId("row").handlers.onEnd({ translationX: 100 }, true));
    await advanceTime(0);

    expect(onSwipe).not.toHaveBeenCalled();
});

it("renders nothing while the finger moves", async () => {
    const onRender = jest.fn();
    render(
        <Profiler id="row" onRender={onRender}>
            {buildSwipeView()}
        </Profiler>,
    );
    await advanceTime(0);
    onRender.mockClear();

    await performPan("row", { translationX: 100, isCancelled: true });

    expect(onRender).not.toHaveBeenCalled();
});
