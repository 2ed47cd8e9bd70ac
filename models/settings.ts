import * as z from "zod/mini";
import { LANGUAGES, type Language } from "./language";

export const TEXT_POSITIONS = ["top", "bottom", "hidden"] as const;
export const CARDS_PER_ROW_OPTIONS = [2, 3, 4, 5, 6] as const;
export const STEPS_LAYOUTS = ["list", "nowAndNext", "oneStep"] as const;
export const LONG_PRESS_DURATIONS_MS = [300, 500, 1000] as const;

export const settingsSchema = z.object({
    soundOn: z.boolean(),
    textPosition: z.enum(TEXT_POSITIONS),
    cardLanguage: z.enum(LANGUAGES),
    cardsPerRow: z.literal(CARDS_PER_ROW_OPTIONS),
    stepsLayout: z.enum(STEPS_LAYOUTS),
    longPressDurationMs: z.literal(LONG_PRESS_DURATIONS_MS),
    cardEditLock: z.boolean(),
    stepsEditLock: z.boolean(),
    settingsLock: z.boolean(),
    passcodeHash: z.nullable(z.string()),
    passcodeSalt: z.nullable(z.string()),
    failedAttempts: z.int().check(z.nonnegative()),
    lockoutUntil: z.nullable(z.string()),
    /** These two ids may name a deleted record; selectors then use the first one. */
    openStepSetId: z.nullable(z.string()),
    talkPageId: z.nullable(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The settings that need no passcode handling. */
export type Preferences = Pick<
    Settings,
    | "soundOn"
    | "textPosition"
    | "cardLanguage"
    | "cardsPerRow"
    | "stepsLayout"
    | "longPressDurationMs"
    | "cardEditLock"
    | "stepsEditLock"
>;

export function createDefaultSettings(deviceLanguage: Language): Settings {
    return {
        soundOn: true,
        textPosition: "bottom",
        cardLanguage: deviceLanguage,
        cardsPerRow: 3,
        stepsLayout: "list",
        longPressDurationMs: 500,
        cardEditLock: false,
        stepsEditLock: false,
        settingsLock: false,
        passcodeHash: null,
        passcodeSalt: null,
        failedAttempts: 0,
        lockoutUntil: null,
        openStepSetId: null,
        talkPageId: null,
    };
}
