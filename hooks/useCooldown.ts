import { useEffect, useState } from "react";

/** Longer than a double tap, and shorter than a one-word recording. */
export const COOLDOWN_MS = 400;

/** For a press that puts another control under the finger. Disabling that control in the cooldown stops a double tap. */
export function useCooldown() {
    const [isInCooldown, setIsInCooldown] = useState(false);

    useEffect(() => {
        if (!isInCooldown) return;
        const timer = setTimeout(() => setIsInCooldown(false), COOLDOWN_MS);
        return () => clearTimeout(timer);
    }, [isInCooldown]);

    return { isInCooldown, startCooldown: () => setIsInCooldown(true) };
}
