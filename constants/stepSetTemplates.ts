export interface StepSetTemplate {
    nameByLang: { en: string; ja: string };
    coverCardId: string;
    cardIds: string[];
}

export const STEP_SET_TEMPLATES: readonly StepSetTemplate[] = [
    {
        nameByLang: { en: "Wash hands", ja: "てあらい" },
        coverCardId: "wash-hands",
        cardIds: ["sleeves-up", "water-on", "wet-hands", "soap", "rub-hands", "rinse-hands", "water-off", "dry-hands"],
    },
    {
        nameByLang: { en: "Toilet", ja: "トイレ" },
        coverCardId: "go-toilet",
        cardIds: ["go-toilet", "trousers-down", "sit-toilet", "wee-poo", "wipe", "trousers-up", "flush", "wash-hands"],
    },
    {
        nameByLang: { en: "Brush teeth", ja: "はみがき" },
        coverCardId: "brush-teeth",
        cardIds: ["toothbrush", "toothpaste", "brush-top", "brush-bottom", "spit", "rinse-brush", "put-away"],
    },
    {
        nameByLang: { en: "Get dressed", ja: "きがえ" },
        coverCardId: "get-dressed",
        cardIds: ["clothes-off", "underwear", "shirt", "trousers", "socks", "put-away"],
    },
    {
        nameByLang: { en: "Morning routine", ja: "あさの したく" },
        coverCardId: "wake-up",
        cardIds: [
            "wake-up",
            "go-toilet",
            "wash-hands",
            "wash-face",
            "breakfast",
            "brush-teeth",
            "get-dressed",
            "bag",
            "shoes",
            "go-out",
        ],
    },
    {
        nameByLang: { en: "Bedtime", ja: "ねる じゅんび" },
        coverCardId: "sleep",
        cardIds: [
            "put-away",
            "bath",
            "pyjamas",
            "brush-teeth",
            "go-toilet",
            "wash-hands",
            "book",
            "light-off",
            "sleep",
        ],
    },
    {
        nameByLang: { en: "Dentist", ja: "はいしゃさん" },
        coverCardId: "dentist",
        cardIds: ["shoes", "dentist", "wait", "sit-chair", "open-mouth", "check-teeth", "spit", "go-home", "play"],
    },
];
