import type { en } from "../en";

export const steps: typeof en.steps = {
    edit: "てじゅんを へんしゅう",
    empty: "まだ カードが ありません\nえんぴつで ついかしてね",
    emptyLocked: "まだ カードが ありません",
    addCards: "カードを ついか",
    progress: "{{stepCount}}この うち {{number}}ばんめ",
    step: "ステップ {{number}}：{{name}}",
    doneStep: "ステップ {{number}}、できた：{{name}}",
    now: "いま",
    nowStep: "いま：{{name}}",
    next: "つぎ",
    nextStep: "つぎ：{{name}}",
    closeUp: "おおきく みる",
    timeLeft: "のこり {{time}}",
    timeIsUp: "じかんに なりました",
    finished: "できた",
    goBack: "もどる",
    say: "はなす",
    allDone: "ぜんぶ できた",
    reward: "ごほうび：{{name}}",
    restart: "もういちど",
};
