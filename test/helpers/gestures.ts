import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime } from "./renderApp";

const SWIPE_DISTANCE = 160;

/** Moves a finger on the pan gesture `testId` in two events. With `isCancelled`, the finger never lifts. */
export async function performPan(testId, { translationX = 0, translationY = 0, isCancelled = false }) {
    act(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            { state: State.BEGAN, translationX: 0, translationY: 0 },
            { state: State.ACTIVE, translationX: 0, translationY: 0 },
            { state: State.ACTIVE, translationX: translationX / 2, translationY: translationY / 2 },
            { state: State.ACTIVE, translationX, translationY },
            { state: isCancelled ? State.CANCELLED : State.END, translationX, translationY, velocityX: 0 },
        ]),
    );
    await advanceTime(0);
}

export async function swipeRight(testId) {
    await performPan(testId, { translationX: SWIPE_DISTANCE });
}

export async function swipeLeft(testId) {
    await performPan(testId, { translationX: -SWIPE_DISTANCE });
}
