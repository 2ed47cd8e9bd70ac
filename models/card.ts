import * as z from "zod/mini";
import { MAX_CARD_NAME_LENGTH, MAX_CARD_TEXT_LENGTH } from "@/constants/limits";
import { getOtherLanguage, type Language } from "./language";
import { memoizeByReference } from "./memoize";
import { findNameIssue } from "./name";
import { createSearchMatcher, normalizeSearchText } from "./search";
import { UserError } from "./userError";

export const DEFAULT_CARD_COLOR = "#FFFFFF";
export const TIMER_PRESET_SECONDS = [10, 20, 30, 60, 120, 180, 300, 600, 900, 1200, 1800] as const;

const BUNDLED_IMAGE_PREFIX = "bundled:";

export const cardSchema = z.object({
    id: z.string().check(z.minLength(1)),
    nameByLang: z.object({ en: z.optional(z.string()), ja: z.optional(z.string()) }),
    visualType: z.enum(["photo", "movie", "text"]),
    /** A path relative to the file store, or `bundled:<imageId>`. */
    visualPath: z.nullable(z.string()),
    thumbnailPath: z.nullable(z.string()),
    text: z.nullable(z.string()),
    bgColor: z.string().check(z.regex(/^#[0-9A-Fa-f]{6}$/)),
    voicePath: z.nullable(z.string()),
    timerSeconds: z.nullable(z.int().check(z.positive())),
    isSeed: z.boolean(),
    createdAt: z.string(),
    updatedAt: z.string(),
});

export type Card = z.infer<typeof cardSchema>;

/** The fields that a supporter edits. */
export type CardContent = Omit<Card, "id" | "isSeed" | "createdAt" | "updatedAt">;

export type MediaVisual = Pick<Card, "visualType" | "visualPath" | "thumbnailPath">;

export const EMPTY_CARD_CONTENT: CardContent = {
    nameByLang: {},
    visualType: "text",
    visualPath: null,
    thumbnailPath: null,
    text: null,
    bgColor: DEFAULT_CARD_COLOR,
    voicePath: null,
    timerSeconds: null,
};

export function getCardName(card: Pick<Card, "nameByLang">, language: Language): string {
    return card.nameByLang[language] || card.nameByLang[getOtherLanguage(language)] || "";
}

export function getBundledImagePath(imageId: string): string {
    return BUNDLED_IMAGE_PREFIX + imageId;
}

/** Returns null when `path` refers to a file. */
export function getBundledImageId(path: string): string | null {
    return path.startsWith(BUNDLED_IMAGE_PREFIX) ? path.slice(BUNDLED_IMAGE_PREFIX.length) : null;
}

/** Lists the files that `card` references. Bundled images are not files. */
export function getMediaPaths(card: Pick<Card, "visualPath" | "thumbnailPath" | "voicePath">): string[] {
    return [card.visualPath, card.thumbnailPath, card.voicePath]
        .filter((path) => path !== null)
        .filter((path) => getBundledImageId(path) === null);
}

/** Throws unless `card` has a name, respects the length limits and would pass the validation of the next load. */
export function validateCard(card: Card): Card {
    const nameIssues = Object.values(card.nameByLang).map((name = "") => findNameIssue(name, MAX_CARD_NAME_LENGTH));
    const isTooLong = [...nameIssues, findNameIssue(card.text ?? "", MAX_CARD_TEXT_LENGTH)].includes("tooLong");
    if (isTooLong || nameIssues.every((issue) => issue === "blank")) throw new UserError("invalidName");
    return cardSchema.parse(card);
}

const getSearchText = memoizeByReference((card: Card) =>
    normalizeSearchText(Object.values(card.nameByLang).join("\n")),
);

export function searchCards(cards: Card[], query: string): Card[] {
    const isMatch = createSearchMatcher(query);
    return cards.filter((card) => isMatch(getSearchText(card)));
}
