import { createStore } from "zustand";
import type { Database } from "@/models/database";
import { createDefaultSettings } from "@/models/settings";
import type { Services } from "@/services/types";
import { createApplyChange } from "./applyChange";
import { createCardActions } from "./cardActions";
import { createPageActions } from "./pageActions";
import { createPersistence } from "./persistence";
import { createPlaybackActions, createPlaybackStore } from "./playbackStore";
import { createSelectionActions } from "./selectionActions";
import { createSettingsActions } from "./settingsActions";
import { createStepRunActions, createStepRunStore } from "./stepRunStore";
import { createStepSetActions } from "./stepSetActions";
import type { SessionState, StoreContext } from "./storeContext";

export function createStores(services: Services, reportError: (error: unknown) => void) {
    const context: StoreContext = {
        services,
        reportError,
        databaseStore: createStore<Database>(() => ({ cards: [], pages: [], stepSets: [] })),
        settingsStore: createStore(() => createDefaultSettings(services.getDeviceLanguage())),
        sessionStore: createStore<SessionState>(() => ({
            isSettingsUnlocked: false,
            galleryPageId: null,
            lastViewedPageId: null,
        })),
        playbackStore: createPlaybackStore(),
        stepRunStore: createStepRunStore(),
    };
    const persistence = createPersistence(context);
    const applyChange = createApplyChange(context, "editLocks");
    const applyManagerChange = createApplyChange(context, "settingsLock");
    const playbackActions = createPlaybackActions(context);

    return {
        ...context,
        loadStore: persistence.loadStore,
        actions: {
            ...persistence.actions,
            ...playbackActions,
            ...createCardActions(context, applyChange, persistence),
            ...createPageActions(context, applyChange),
            ...createStepSetActions(context, applyChange),
            ...createStepRunActions(context, playbackActions),
            ...createSelectionActions(context),
            ...createSettingsActions(context),
        },
        /** For the two managers in Settings, where the edit locks do not apply. */
        managerActions: {
            ...createPageActions(context, applyManagerChange),
            ...createStepSetActions(context, applyManagerChange),
        },
    };
}

export type Stores = ReturnType<typeof createStores>;
