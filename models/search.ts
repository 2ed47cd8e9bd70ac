const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const TYPOGRAPHIC_APOSTROPHE_PATTERN = /[\u2018\u2019]/g;

/** Folds case, character width, apostrophe style and the difference between katakana and hiragana. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize("NFKC")
        .toLowerCase()
        .replace(TYPOGRAPHIC_APOSTROPHE_PATTERN, "'")
        .replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}

/** Returns a predicate that accepts normalized text containing every word of `query`. Spaces in the text are ignored. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
    const words = normalizeSearchText(query).split(/\s+/);
    return (normalizedText) => {
        const compactText = normalizedText.replaceAll(" ", "");
        return words.every((word) => compactText.includes(word));
    };
}
