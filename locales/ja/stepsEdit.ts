import type { en } from "../en";

export const stepsEdit: typeof en.stepsEdit = {
    undo: "取り消す",
    newCard: "新しいカード",
    coverAndRewards: "表紙とごほうび",
    addHint: "カードをここへドラッグ、またはタップ",
    fullHint: "追加するには、カードを1枚外してください",
};
