import englishEmojis from "emojibase-data/en/data.json";
import japaneseEmojis from "emojibase-data/ja/data.json";

import { CATALOG_SELECTION } from "./catalogSelection";
import searchAliases from "./searchAliases.json";

export interface CatalogEntry {
    id: string;
    category: string;
    /** The name, followed by the keywords. */
    englishTerms: string[];
    /** The name, followed by the keywords. */
    japaneseTerms: string[];
    /** Everyday names that emojibase-data lacks, mostly the kana spellings of words that it has only in kanji. */
    aliases: string[];
}

type EmojiRecord = (typeof englishEmojis)[number];
type EmojiIndex = Map<string, EmojiRecord>;

const KEYCAP_PREFIX_PATTERN = /^(keycap|囲み数字): /;

export function buildCatalog(): CatalogEntry[] {
    const englishIndex = createEmojiIndex(englishEmojis);
    const japaneseIndex = createEmojiIndex(japaneseEmojis);
    const aliasesByHexcode = new Map(
        Object.entries(searchAliases).map(([emoji, aliases]) => [getEmojiRecord(englishIndex, emoji).hexcode, aliases]),
    );

    return Object.entries(CATALOG_SELECTION).flatMap(([category, selection]) => {
        const emojis = selection.trim().split(/\s+/);
        return emojis.map((emoji) => {
            const englishRecord = getEmojiRecord(englishIndex, emoji);
            return {
                id: englishRecord.hexcode,
                category,
                englishTerms: getTerms(englishRecord),
                japaneseTerms: getTerms(getEmojiRecord(japaneseIndex, emoji)),
                aliases: aliasesByHexcode.get(englishRecord.hexcode) ?? [],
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

/** Omits the keywords that are substrings of the name, because a search finds them in the name. */
function getTerms({ label, tags = [] }: EmojiRecord): string[] {
    const name = label.replace(KEYCAP_PREFIX_PATTERN, "");
    return [name, ...tags.filter((tag) => !name.includes(tag))];
}
