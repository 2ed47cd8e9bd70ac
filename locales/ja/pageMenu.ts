import type { en } from "../en";

export const pageMenu: typeof en.pageMenu = {
    addPage: "ページを追加",
    renamePage: "ページ名を変更",
    deletePage: "ページを削除",
    deleteTitle: "「{{name}}」を削除しますか？",
    deleteMessage: "カードは残ります。ほかのページにないカードは「未分類」に入ります。",
};
