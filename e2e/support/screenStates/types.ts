import type { Settings } from "@/models/settings";
import type { AppDriver } from "./appDriver";

export interface ScreenState {
    /** What is stored at launch. The default is `sample`. */
    storage?: "sample" | "empty" | "corrupt";
    /** Overrides of the default settings. */
    settings?: Partial<Settings>;
    /** The default is a phone in portrait. */
    viewport?: { width: number; height: number };
    /** Performs the touches that lead from the launch to this state, and waits until it is visible. */
    open: (app: AppDriver) => Promise<void>;
    /** Lists the labels of the buttons that need the learner's larger touch target. */
    listLearnerButtons?: (app: AppDriver) => (string | RegExp)[];
}

/** Each key is also the file name of that state's screenshot. */
export type ScreenStates = Record<string, ScreenState>;
