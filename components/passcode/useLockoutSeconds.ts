import { useLayoutEffect, useState } from "react";
import { useActions, useSetting } from "@/hooks/useStores";

const COUNTDOWN_INTERVAL_MS = 250;

/** Counts down the remaining seconds of the lockout. Returns 0 when there is none. */
export function useLockoutSeconds(): number {
    const { refreshLockout } = useActions();
    const hasLockout = useSetting("lockoutUntil") !== null;
    const [seconds, setSeconds] = useState(0);

    useLayoutEffect(() => {
        if (!hasLockout) return;
        const updateSeconds = () => setSeconds(refreshLockout());
        updateSeconds();
        const intervalId = setInterval(updateSeconds, COUNTDOWN_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [hasLockout, refreshLockout]);

    return hasLockout ? seconds : 0;
}
