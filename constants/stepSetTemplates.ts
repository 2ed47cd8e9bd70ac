export interface StepSetTemplate {
    nameByLang: { en: string; ja: string };
    coverStarterId: string;
    starterIds: string[];
}

export const STEP_SET_TEMPLATES: readonly StepSetTemplate[] = [
    {
        nameByLang: { en: "Wash hands", ja: "てあらい" },
        coverStarterId: "wash-hands",
        starterIds: [
            "sleeves-up",
            "water-on",
            "wet-hands",
            "soap",
            "rub-hands",
            "rinse-hands",
            "water-off",
            "dry-hands",
        ],
    },
    {
        nameByLang: { en: "Toilet", ja: "トイレ" },
        coverStarterId: "go-toilet",
        starterIds: [
            "go-toilet",
            "trousers-down",
            "sit-toilet",
            "wee-poo",
            "wipe",
            "trousers-up",
            "flush",
            "wash-hands",
        ],
    },
    {
        nameByLang: { en: "Brush teeth", ja: "はみがき" },
        coverStarterId: "brush-teeth",
        starterIds: ["toothbrush", "toothpaste", "brush-top", "brush-bottom", "spit", "rinse-brush", "put-away"],
    },
    {
        nameByLang: { en: "Get dressed", ja: "きがえ" },
        coverStarterId: "get-dressed",
        starterIds: ["clothes-off", "underwear", "shirt", "trousers", "socks", "put-away"],
    },
    {
        nameByLang: { en: "Morning routine", ja: "あさの したく" },
        coverStarterId: "wake-up",
        starterIds: [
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
        coverStarterId: "sleep",
        starterIds: [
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
        coverStarterId: "dentist",
        starterIds: ["shoes", "dentist", "wait", "sit-chair", "open-mouth", "check-teeth", "spit", "go-home", "play"],
    },
];
