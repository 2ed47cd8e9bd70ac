import { act } from "@testing-library/react-native";
import { AppState, BackHandler, Dimensions } from "react-native";

export const PHONE_SIZE = { width: 390, height: 844 };
export const PHONE_LANDSCAPE_SIZE = { width: 844, height: 390 };
export const TABLET_LANDSCAPE_SIZE = { width: 1180, height: 820 };

/** Replaces `emitter.addEventListener` and returns the live set of listeners. */
function captureListeners(emitter) {
    const listeners = new Set();
    emitter.addEventListener = (_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

export async function setAppState(status) {
    AppState.currentState = status;
    await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** As on Android, the newest listener runs first, and the first to return true consumes the event. */
export async function pressHardwareBack() {
    await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

export function setWindowSize(size) {
    const metrics = { scale: 3, fontScale: 1, ...size };
    act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

beforeEach(() => {
    AppState.currentState = "active";
});
