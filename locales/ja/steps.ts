import type { en } from "../en";

export const steps: typeof en.steps = {};
