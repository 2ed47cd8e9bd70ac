import type { en } from "../en";

export const stepsEdit: typeof en.stepsEdit = {};
