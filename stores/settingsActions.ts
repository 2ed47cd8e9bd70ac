import type { Preferences } from "@/models/settings";
import { UserError } from "@/models/userError";
import { isSettingsLocked } from "./applyChange";
import type { StoreContext } from "./storeContext";

export function createSettingsActions(context: StoreContext) {
    const { settingsStore, sessionStore, reportError } = context;

    return {
        updatePreferences(preferences: Partial<Preferences>): void {
            if (isSettingsLocked(context)) return reportError(new UserError("settingsLocked"));
            settingsStore.setState(preferences);
        },
        relockSettings: () => sessionStore.setState({ isSettingsUnlocked: false }),
    };
}
