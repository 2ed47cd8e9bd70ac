import { type CatalogRow, getCatalogRows } from "@/assets/generated/catalogRows";

import { createSearchMatcher, normalizeSearchText } from "./search";

export const IMAGE_CATEGORIES = [
    "food",
    "clothes",
    "home",
    "places",
    "transport",
    "play",
    "school",
    "feelings",
    "body",
    "people",
    "animals",
    "nature",
    "symbols",
] as const;

export type ImageCategory = (typeof IMAGE_CATEGORIES)[number];

export interface CatalogImage {
    /** The OpenMoji hexcode, which `getBundledImageSource` accepts. */
    id: string;
    category: ImageCategory;
    nameByLang: { en: string; ja: string };
    /** The names in both languages, as returned by `normalizeSearchText`. */
    normalizedNames: string[];
    /** The keywords in both languages, as returned by `normalizeSearchText`. */
    normalizedKeywords: string[];
}

let cachedCatalog: CatalogImage[] | undefined;

/** Builds the catalog on the first call and returns the same array afterwards. */
export function loadImageCatalog(): CatalogImage[] {
    cachedCatalog ??= getCatalogRows().map(parseCatalogRow);
    return cachedCatalog;
}

/** Returns the images that match `query` in either language, with name matches before keyword matches. */
export function searchImages(images: readonly CatalogImage[], query: string): CatalogImage[] {
    const matchesQuery = createSearchMatcher(query);
    const matches = images.filter((image) =>
        matchesQuery([...image.normalizedNames, ...image.normalizedKeywords].join(" ")),
    );
    const nameMatches = matches.filter((image) => image.normalizedNames.some(matchesQuery));
    return [...new Set([...nameMatches, ...matches])];
}

function parseCatalogRow([id, category, englishTerms, japaneseTerms]: CatalogRow): CatalogImage {
    const [en = "", ...englishKeywords] = englishTerms.split("|");
    const [ja = "", ...japaneseKeywords] = japaneseTerms.split("|");
    return {
        id,
        category,
        nameByLang: { en, ja },
        normalizedNames: [en, ja].map(normalizeSearchText),
        normalizedKeywords: [...englishKeywords, ...japaneseKeywords].map(normalizeSearchText),
    };
}
