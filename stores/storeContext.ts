import type { StoreApi } from "zustand";
import type { Database } from "@/models/database";
import type { Settings } from "@/models/settings";
import type { Services } from "@/services/types";
import type { PlaybackState } from "./playbackStore";
import type { StepRunState } from "./stepRunStore";

/** State that lasts for one launch. */
export interface SessionState {
    isSettingsUnlocked: boolean;
    /** The page that Gallery shows. */
    galleryPageId: string | null;
    /** The page last selected on any screen. A new card starts on it. */
    lastViewedPageId: string | null;
}

/** What the action factories share. */
export interface StoreContext {
    services: Services;
    databaseStore: StoreApi<Database>;
    settingsStore: StoreApi<Settings>;
    sessionStore: StoreApi<SessionState>;
    playbackStore: StoreApi<PlaybackState>;
    stepRunStore: StoreApi<StepRunState>;
    /** Shows the error to the user. */
    reportError: (error: unknown) => void;
}
