import type { en } from "../en";

export const savedSteps: typeof en.savedSteps = {
    title: "ほぞんした てじゅん",
    new: "新規作成",
    untitledName: "あたらしい てじゅん",
    readyMade: "すぐ使えるてじゅん",
    emptyTitle: "てじゅんが ありません",
    emptyMessage: "すぐ使えるてじゅんを選ぶか、新しく作りましょう。",
    emptyLockedMessage: "ロックを はずすと てじゅんを つくれます。",
};
