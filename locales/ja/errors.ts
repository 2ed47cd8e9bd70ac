import type { en } from "../en";

export const errors: typeof en.errors = {
    cardLimit: "カードは2,000枚まで保存できます",
    pageLimit: "ページは100個まで作れます",
    stepSetLimit: "てじゅんは200個まで保存できます",
    stepLimit: "てじゅんに入れられるカードは50枚までです",
    rewardLimit: "ごほうびは3枚まで選べます",
    databaseSizeLimit: "名前とリストの容量が上限の1.8 MBに達しました。カードかページを減らしてください",
    lastPage: "最後のページは削除できません",
    invalidName: "名前が空か、長すぎます",
    cardEditLocked: "カードの へんしゅうは ロックされています",
    stepsEditLocked: "てじゅんの へんしゅうは ロックされています",
    settingsLocked: "せっていは ロックされています",
    movieTooLong: "60秒以内の動画を選んでください",
    unreadableMedia: "このファイルは開けません",
    cameraUnavailable: "カメラを起動できません",
    recordingFailed: "録音できませんでした。もう一度お試しください",
    microphoneDenied: "端末の設定でマイクを許可してください",
    cameraDenied: "端末の設定でカメラを許可してください",
    albumDenied: "端末の設定で写真を許可してください",
    saveFailed: "保存できませんでした。端末の空き容量を増やしてください",
    resetFailed: "初期化が完了しませんでした。もう一度お試しください",
    helpOffline: "ヘルプには インターネットが ひつようです",
    unexpected: "問題が起きました。もう一度お試しください",
    permissionReason: "カードを作るためだけに使います。端末の外には何も送りません。",
    crashTitle: "問題が起きました",
    crashMessage: "保存したカードとてじゅんは、この端末に残っています。",
    continue: "続ける",
    loadIssues: {
        databaseUnreadable: {
            title: "カードを開けませんでした",
            message: "何も削除されていません。開けるようになるまで、初期カードを表示します。",
        },
        recordsUnreadable: {
            title: "一部のカードやてじゅんを開けませんでした",
            message: "何も削除されていません。ほかのものはそのまま使えます。",
        },
        newerVersion: {
            title: "新しいバージョンで保存されたデータがあります",
            message: "何も削除されていません。開くには、いっぽを更新してください。",
        },
        settingsUnreadable: {
            title: "設定を開けませんでした",
            message: "今は編集をロックしています。「せってい」でロックとパスコードを確認してください。",
        },
    },
    stillUnreadable: "まだデータを開けません",
};
