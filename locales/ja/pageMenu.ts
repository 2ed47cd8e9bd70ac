import type { en } from "../en";

export const pageMenu: typeof en.pageMenu = {};
