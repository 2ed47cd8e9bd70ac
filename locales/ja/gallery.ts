import type { en } from "../en";

export const gallery: typeof en.gallery = {
    searchCards: "カードを さがす",
    noMatchTitle: "カードが みつかりません",
    noMatchMessage: "ほかの なまえで さがしてください。",
    pageMenu: "ページのメニュー",
    organizeCards: "カードを整理",
    organizeHint: "カードをタップして、編集・移動・コピーしたり、外したりできます。",
    edit: "編集",
    moveEarlier: "前へ移動",
    moveLater: "後ろへ移動",
    moveToPage: "別のページへ移動",
    copyToPage: "別のページへコピー",
    copy: "コピー",
    removeFromPage: "ページから外す",
    noOtherPage: "先にメニューからページを追加してください",
    moved: "「{{name}}」へ移動しました",
    copied: "「{{name}}」へコピーしました",
    alreadyOnPage: "このカードはすでに「{{name}}」にあります",
    removed: "「{{name}}」から外しました",
};
