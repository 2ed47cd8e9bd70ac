import type { en } from "../en";

export const stepsEdit: typeof en.stepsEdit = {
    undo: "元に戻す",
    newCard: "新しいカード",
    recordVoices: "声を録音",
    addHint: "カードをドラッグかタップで追加",
    fullHint: "追加するには、カードを1枚外してください",
};
