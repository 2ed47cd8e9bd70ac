import type { en } from "../en";

export const cardEditor: typeof en.cardEditor = {};
