import type { en } from "../en";

export const imageLibrary: typeof en.imageLibrary = {};
