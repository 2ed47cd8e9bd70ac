import type { en } from "../en";

export const savedSteps: typeof en.savedSteps = {};
