import type { en } from "../en";

export const recorder: typeof en.recorder = {};
