import type { en } from "../en";

export const passcode: typeof en.passcode = {};
