import type { en } from "../en";

export const top: typeof en.top = {
    steps: "てじゅん",
    stepsHint: "ひとつずつ やってみよう",
    help: "ヘルプ",
    backToSteps: "てじゅんに もどる",
};
