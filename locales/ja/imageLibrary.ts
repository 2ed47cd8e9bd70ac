import type { en } from "../en";

export const imageLibrary: typeof en.imageLibrary = {
    title: "イラスト",
    search: "イラストを検索",
    noResultsTitle: "イラストが見つかりません",
    noResultsMessage: "別の言葉で探すか、写真を使ってください。",
    categories: {
        food: "食べ物",
        clothes: "服",
        home: "家",
        places: "場所",
        transport: "乗り物",
        play: "遊び",
        school: "学校",
        feelings: "気持ち",
        body: "体",
        people: "人",
        animals: "動物",
        nature: "自然",
        symbols: "記号",
    },
};
