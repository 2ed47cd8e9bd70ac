import type { en } from "../en";

export const stepsEdit: typeof en.stepsEdit = {
    undo: "戻す",
    newCard: "新しいカード",
    recordVoices: "声を録音",
    coverAndRewards: "表紙とごほうび",
    addHint: "カードをここへドラッグ、またはタップ",
    fullHint: "追加するには、カードを1枚外してください",
};
