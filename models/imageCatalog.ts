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
    /** The names and their aliases, as returned by `normalizeSearchText`. */
    searchNames: string[];
    /** Every name, alias and keyword, as returned by `normalizeSearchText`. */
    searchText: string;
}

const TERM_SEPARATOR = "|";

let cachedCatalog: CatalogImage[] | undefined;

/** Builds the catalog on the first call and returns the same array afterwards. */
export function loadImageCatalog(): CatalogImage[] {
    cachedCatalog ??= getCatalogRows().map(parseCatalogRow);
    return cachedCatalog;
}

/**
 * Returns the images that match `query` in either language: first those with an equal name, then those with a name
 * that contains it, then those that match by keyword. A blank `query` matches every image.
 */
export function searchImages(images: readonly CatalogImage[], query: string): CatalogImage[] {
    const matchesQuery = createSearchMatcher(query);
    const normalizedQuery = normalizeSearchText(query).trim();

    const allMatches = images.filter((image) => matchesQuery(image.searchText));
    const nameMatches = allMatches.filter((image) => image.searchNames.some(matchesQuery));
    const exactMatches = nameMatches.filter((image) => image.searchNames.includes(normalizedQuery));
    return [...new Set([...exactMatches, ...nameMatches, ...allMatches])];
}

function parseCatalogRow([id, category, englishTerms, japaneseTerms, ...aliases]: CatalogRow): CatalogImage {
    const [en = ""] = englishTerms.split(TERM_SEPARATOR);
    const [ja = ""] = japaneseTerms.split(TERM_SEPARATOR);
    return {
        id,
        category,
        nameByLang: { en, ja },
        searchNames: [en, ja, ...aliases].map(normalizeSearchText),
        searchText: normalizeSearchText([englishTerms, japaneseTerms, ...aliases].join(TERM_SEPARATOR)),
    };
}
