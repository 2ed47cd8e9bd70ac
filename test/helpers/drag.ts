import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getCellRect } from "@/components/drag/geometry";
import { SortableRows } from "@/components/drag/SortableRows";

/** gesture-handler does not export these, and its `fireGestureHandler` sends no touch events. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

export function getCenter({ x, y, width, height }) {
    return { x: x + width / 2, y: y + height / 2 };
}

/** Activates the pan with `testId` at `startPoint`, sending events in the order of the native handlers. */
export async function startDrag(testId, startPoint) {
    const { handlerTag, config } = getByGestureTestId(testId);
    let firstTouch = { id: 0, ...startPoint };
    let otherTouches = [];

    async function emitEvent(eventName, event) {
        if (config.enabled === false) return;
        await act(async () => {
            DeviceEventEmitter.emit(eventName, { handlerTag, ...event });
            // The worklets mock runs UI work in timers, and a fake timer set inside another is due after 1 ms.
            await jest.advanceTimersByTimeAsync(1);
        });
    }

    function emitState(oldState, state) {
        return emitEvent("onGestureHandlerStateChange", { oldState, state });
    }

    function emitTouches(type, changedTouches) {
        const allTouches = [firstTouch, ...otherTouches];
        return emitEvent("onGestureHandlerEvent", { eventType: TOUCH_EVENT_TYPES[type], changedTouches, allTouches });
    }

    await emitState(State.UNDETERMINED, State.BEGAN);
    await emitTouches("down", [firstTouch]);
    await emitState(State.BEGAN, State.ACTIVE);

    return {
        async moveTo(point) {
            firstTouch = { id: 0, ...point };
            await emitTouches("move", [firstTouch]);
        },
        async pressSecondFinger(point) {
            otherTouches = [{ id: 1, ...point }];
            await emitTouches("down", otherTouches);
        },
        async liftSecondFinger() {
            await emitTouches("up", otherTouches);
            otherTouches = [];
        },
        async drop() {
            await emitTouches("up", [firstTouch]);
            await emitState(State.ACTIVE, State.END);
        },
        cancel: () => emitState(State.ACTIVE, State.CANCELLED),
    };
}

/** Drags from the first point through the others, and drops at the last. */
export async function dragThrough(testId, [startPoint, ...points]) {
    const drag = await startDrag(testId, startPoint);
    for (const point of points) await drag.moveTo(point);
    await drag.drop();
}

/** Returns the center of a row of the SortableList or the step canvas on the screen. */
export function getRowCenter(index) {
    const { grid, scrollControl } = screen.UNSAFE_getByType(SortableRows).props;
    return getCenter(getCellRect(grid, index, scrollControl.offset.get()));
}

export async function dragRow(fromIndex, toIndex) {
    await dragThrough("row-hold", [getRowCenter(fromIndex), getRowCenter(toIndex)]);
}
