import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` in a background render, so that a screen answers a tap before its costly content is ready. */
export function DeferredContent({ children }: { children: ReactNode }) {
    const isReady = useDeferredValue(true, false);
    return isReady ? children : null;
}
