import type { en } from "../en";

export const passcode: typeof en.passcode = {
    title: "パスコード",
    enterTitle: "パスコードを入力",
    settingsMessage: "せっていは ロックされています。",
    helpMessage: "ヘルプは ブラウザで ひらきます。",
    wrong: "パスコードが ちがいます",
    lockoutTitle: "すこし まってください",
    lockoutCountdown: "あと {{duration}}",
    chooseTitle: "パスコードを設定",
    repeatTitle: "もう一度入力",
    reinstallWarning: "パスコードを忘れると、再インストールでしか解除できません。その場合、カードもすべて消えます。",
    mismatch: "一致しません。やり直してください",
    saved: "パスコードを設定しました。設定を離れるとロックされます",
    progress: "{{maxLength}}桁中{{digitCount}}桁を入力済み",
    deleteDigit: "1文字消す",
};
