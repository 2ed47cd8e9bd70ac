import type { en } from "../en";

export const recordVoices: typeof en.recordVoices = {
    title: "声をまとめて録音",
    progress: "{{cardCount}}枚中 {{cardNumber}}枚目",
    hint: "タップして名前を言ってください",
    skip: "スキップ",
    saved: "保存しました：{{name}}",
    nothingSaved: "停止すると声が保存されます",
    recordAgain: "録音し直す",
    notNow: "あとで",
    emptyTitle: "録音が必要なカードはありません",
    emptyMessage: "声を変えるには、ギャラリーでカードを編集します。",
};
