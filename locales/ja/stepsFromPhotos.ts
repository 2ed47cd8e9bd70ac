import type { en } from "../en";

export const stepsFromPhotos: typeof en.stepsFromPhotos = {};
