import { useRef } from "react";

const REPEAT_PRESS_INTERVAL_MS = 600;

/** Wraps a press handler so that a double tap acts once. A press is also ignored while `action` is still running. */
export function useSinglePress<Arguments extends unknown[]>(action: (...args: Arguments) => unknown) {
    const lastPressTimeMs = useRef(-Infinity);
    const isRunning = useRef(false);

    return async (...args: Arguments): Promise<void> => {
        if (isRunning.current || performance.now() - lastPressTimeMs.current < REPEAT_PRESS_INTERVAL_MS) return;

        lastPressTimeMs.current = performance.now();
        isRunning.current = true;
        try {
            await action(...args);
        } finally {
            isRunning.current = false;
        }
    };
}
