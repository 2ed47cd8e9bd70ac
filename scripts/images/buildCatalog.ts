import englishEmojis from "emojibase-data/en/data.json";
import japaneseEmojis from "emojibase-data/ja/data.json";

import { CATALOG_SELECTION } from "./catalogSelection";

export interface CatalogEntry {
    id: string;
    category: string;
    /** The name, followed by the keywords. */
    englishTerms: string[];
    /** The name, followed by the keywords. */
    japaneseTerms: string[];
}

type EmojiRecord = (typeof englishEmojis)[number];
type EmojiIndex = Map<string, EmojiRecord>;

export function buildCatalog(): CatalogEntry[] {
    const englishIndex = createEmojiIndex(englishEmojis);
    const japaneseIndex = createEmojiIndex(japaneseEmojis);

    return Object.entries(CATALOG_SELECTION).flatMap(([category, selection]) => {
        const emojis = selection.trim().split(/\s+/);
        return emojis.map((emoji) => {
            const englishRecord = getEmojiRecord(englishIndex, emoji);
            return {
                id: englishRecord.hexcode,
                category,
                englishTerms: getTerms(englishRecord),
                japaneseTerms: getTerms(getEmojiRecord(japaneseIndex, emoji)),
            };
        });
    });
}

function createEmojiIndex(records: EmojiRecord[]): EmojiIndex {
    return new Map(records.map((record) => [removeVariationSelectors(record.emoji), record]));
}

function getEmojiRecord(index: EmojiIndex, emoji: string): EmojiRecord {
    const record = index.get(removeVariationSelectors(emoji));
    if (!record) {
        throw new Error(`getEmojiRecord: emojibase-data has no record for emoji "${emoji}"`);
    }
    return record;
}

function removeVariationSelectors(emoji: string): string {
    return emoji.replaceAll("\uFE0F", "");
}

function getTerms({ label, tags = [] }: EmojiRecord): string[] {
    return [label, ...tags];
}
