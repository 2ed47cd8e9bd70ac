export const LANGUAGES = ["en", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

export function getOtherLanguage(language: Language): Language {
    return language === "en" ? "ja" : "en";
}
