import { useEffect, useState, type ReactNode } from "react";
import { useAppStateListener } from "@/hooks/useAppStateListener";
import { StoresContext } from "@/hooks/useStores";
import type { Services } from "@/services/types";
import { createStores } from "@/stores/createStores";
import { useErrorReporter } from "./useErrorReporter";

interface StoresProviderProps {
    services: Services;
    children: ReactNode;
}

export function StoresProvider({ services, children }: StoresProviderProps) {
    const reportError = useErrorReporter(services.linking);
    const [stores] = useState(() => createStores(services, reportError));
    const { actions } = stores;

    useEffect(() => {
        void actions.loadData();
    }, [actions]);

    useAppStateListener("background", () => {
        actions.stopPlayback();
        actions.relockSettings();
        void actions.flushWrites();
    });

    return <StoresContext value={stores}>{children}</StoresContext>;
}
