import type { en } from "../en";

export const gallery: typeof en.gallery = {};
