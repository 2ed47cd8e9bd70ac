import type { en } from "../en";

export const recordVoices: typeof en.recordVoices = {};
