import { startTransition, useEffect, useState } from "react";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";

/**
 * Returns `initialValue` at first, and then `value` once it has been unchanged for the length of an animation.
 * Off-screen content waits for it, so that it delays neither the visible pictures nor that animation.
 */
export function useDebouncedValue<Value>(value: Value, initialValue: Value): Value {
    const [debouncedValue, setDebouncedValue] = useState(initialValue);

    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setDebouncedValue(value)), ANIMATION_DURATION_MS);
        return () => clearTimeout(timer);
    }, [value]);

    return debouncedValue;
}
