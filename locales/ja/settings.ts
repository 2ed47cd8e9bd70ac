import type { en } from "../en";

export const settings: typeof en.settings = {
    sections: { cards: "カード", steps: "てじゅん", organise: "整理", locks: "ロック", app: "アプリ" },
    soundOn: "サウンド",
    textPosition: "カード名の位置",
    textPositionHint: "カードのどこに名前を表示するかを選びます。",
    textPositions: { top: "上", bottom: "下", hidden: "表示しない" },
    cardLanguage: "カードの言語",
    cardLanguageHint: "カード名の言語です。メニューは端末の言語で表示されます。",
    languages: { en: "English", ja: "日本語" },
    cardsPerRow: "1行のカード数",
    cardsPerRowHint: "ギャラリーとおはなしに使われます。少ないほどカードが大きくなり、押しやすくなります。",
    stepsLayout: "てじゅんの表示",
    stepsLayoutHint: "一度に見えるカードを減らすと、取り組みやすくなることがあります。",
    stepsLayouts: { list: "リスト", nowAndNext: "いまとつぎ", oneStep: "ひとつずつ" },
    longPressDurationMs: "長押しの時間",
    longPressDurationMsHint: "意図せずカードが拡大されるときは「長い」を選んでください。",
    longPressDurations: { "300ms": "短い（0.3秒）", "500ms": "ふつう（0.5秒）", "1000ms": "長い（1秒）" },
    stepNames: "てじゅんの名前",
    noStepNamesMessage: "ここで名前を追加し、てじゅんの画面でカードを並べます。",
    managerHint: "タップすると名前の変更・移動・削除ができます。長押ししてドラッグすると並べ替えられます。",
    cardEditLock: "カード編集をロック",
    stepsEditLock: "てじゅん編集をロック",
    settingsLock: "設定をロック",
    changePasscode: "パスコードを変更",
    lockEverything: {
        title: "すべてロック",
        message:
            "端末を渡す前に、カード編集・てじゅん編集・設定をまとめてロックします。てじゅんとおはなしは、そのまま使えます。",
        confirm: "3つのロックをオンにする",
        done: "すべてロックしました",
        systemLockTitle: "ほかのアプリを開けないようにするには",
        guidedAccessTitle: "iPhone・iPad：アクセスガイド",
        guidedAccessMessage:
            "端末の「設定」の「アクセシビリティ」で「アクセスガイド」をオンにします。いっぽを開き、サイドボタン、トップボタン、またはホームボタンをトリプルクリックします。",
        appPinningTitle: "Android：アプリ固定",
        appPinningMessage:
            "端末の「設定」で「固定」を検索し、「アプリ固定」をオンにします。最近使ったアプリの画面でいっぽのアイコンをタップし、「固定」を選びます。",
    },
    reset: {
        label: "データベースを初期化",
        firstTitle: "初期化しますか？",
        firstMessage:
            "作成したカード、写真、動画、音声、ページ、てじゅんを削除し、初期カードに戻します。設定とロックは残ります。",
        firstConfirm: "続ける",
        finalTitle: "本当にすべて削除しますか？",
        finalMessage: "バックアップはありません。元に戻すことはできません。",
        finalConfirm: "初期化",
        inProgress: "初期化しています…",
        done: "データベースを初期化しました",
    },
};
