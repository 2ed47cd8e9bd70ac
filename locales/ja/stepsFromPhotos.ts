import type { en } from "../en";

export const stepsFromPhotos: typeof en.stepsFromPhotos = {
    title: "写真から作る",
    emptyTitle: "1ステップに写真1枚",
    emptyMessage: "写真や動画を順番に{{maxStepCount}}個まで選ぶか、続けて撮影します。",
    takePhotos: "続けて写真を撮る",
    cameraMessage: "写真を撮るたびにカメラがまた開きます。撮り終えたらカメラを閉じてください。",
    stepSetName: "てじゅんの名前",
    stepName: "ステップ{{stepNumber}}の名前",
    defaultStepName: "ステップ {{stepNumber}}",
    moveUp: "ステップ{{stepNumber}}を上へ移動",
    moveDown: "ステップ{{stepNumber}}を下へ移動",
    remove: "ステップ{{stepNumber}}を外す",
    removeTitle: "ステップ{{stepNumber}}を外しますか？",
    progress: "追加中 {{fileNumber}} / {{fileCount}}",
    cancelImport: "中止",
    refusedTitle_one: "{{count}}件は追加できませんでした",
    refusedTitle_other: "{{count}}件は追加できませんでした",
    unnamedFile: "{{fileNumber}}番目のファイル",
};
