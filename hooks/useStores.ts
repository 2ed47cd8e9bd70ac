import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { findCard, type Database } from "@/models/database";
import type { Settings } from "@/models/settings";
import type { Stores } from "@/stores/createStores";
import type { PlaybackState } from "@/stores/playbackStore";
import { selectOpenStepSet } from "@/stores/selectors";
import type { StepRunState } from "@/stores/stepRunStore";
import type { SessionState } from "@/stores/storeContext";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
    const stores = useContext(StoresContext);
    if (!stores) throw new Error("useStores: StoresContext has no provider");
    return stores;
}

export function useActions() {
    return useStores().actions;
}

export function useServices() {
    return useStores().services;
}

export function useDatabase<Value>(selector: (database: Database) => Value): Value {
    return useStore(useStores().databaseStore, selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useStore(useStores().settingsStore, (settings) => settings[key]);
}

export function useSession<Value>(selector: (session: SessionState) => Value): Value {
    return useStore(useStores().sessionStore, selector);
}

export function usePlayback<Value>(selector: (playback: PlaybackState) => Value): Value {
    return useStore(useStores().playbackStore, selector);
}

export function useStepRun<Value>(selector: (state: StepRunState) => Value): Value {
    return useStore(useStores().stepRunStore, selector);
}

export function useCard(cardId: string | null | undefined) {
    return useDatabase((database) => (cardId ? findCard(database, cardId) : undefined));
}

export function useOpenStepSet() {
    const openStepSetId = useSetting("openStepSetId");
    return useDatabase((database) => selectOpenStepSet(database, openStepSetId));
}
