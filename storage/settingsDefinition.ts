import * as z from "zod/mini";
import type { Language } from "@/models/language";
import { createDefaultSettings, settingsSchema, type Settings } from "@/models/settings";
import type { DocumentDefinition } from "./types";

const SETTING_KEYS = Object.keys(settingsSchema.shape) as (keyof Settings)[];

const EDIT_LOCKS_ON = { cardEditLock: true, stepsEditLock: true };

const fieldsSchema = z.record(z.string(), z.unknown());

function copyFields(target: Settings, source: Record<string, unknown>, keys: (keyof Settings)[]): Settings {
    return { ...target, ...Object.fromEntries(keys.map((key) => [key, source[key]])) };
}

/** No passcode opens a settings lock whose hash or salt is lost. */
function removeUnusableLock(settings: Settings): Settings {
    if (settings.passcodeHash !== null && settings.passcodeSalt !== null) return settings;
    return { ...settings, settingsLock: false, passcodeHash: null, passcodeSalt: null };
}

export function createSettingsDefinition(language: Language): DocumentDefinition<Settings> {
    const createFallbackData = () => ({ ...createDefaultSettings(language), ...EDIT_LOCKS_ON });

    return {
        name: "settings",
        createFirstRunData: () => createDefaultSettings(language),
        createFallbackData,

        validateData(rawData, olderData) {
            const fields = fieldsSchema.safeParse(rawData).data ?? {};
            const validKeys = SETTING_KEYS.filter((key) => settingsSchema.shape[key].safeParse(fields[key]).success);
            if (validKeys.length === 0) return null;

            const settings = copyFields(olderData ?? createFallbackData(), fields, validKeys);
            const isComplete = validKeys.length === SETTING_KEYS.length;
            return { data: isComplete ? settings : removeUnusableLock({ ...settings, ...EDIT_LOCKS_ON }), isComplete };
        },

        mergeData(current, recovered, base) {
            const changedKeys = SETTING_KEYS.filter((key) => current[key] !== base[key]);
            return copyFields(recovered, current, changedKeys);
        },
    };
}
