import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` after the first commit, so that a screen responds to a tap before its costly content renders. */
export function DeferredContent({ children }: { children: ReactNode }) {
    const isReady = useDeferredValue(true, false);
    return isReady ? children : null;
}
