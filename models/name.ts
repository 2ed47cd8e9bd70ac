import { splitGraphemes } from "unicode-segmenter/grapheme";
import { UserError } from "./userError";

/** Whitespace, zero-width characters, direction marks and variation selectors. */
const BLANK_PATTERN = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164\uFE0E\uFE0F]*$/;

/** Line breaks, tabs and the other control characters, which pasted text can contain. */
const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001F\u007F-\u009F\u2028\u2029]+/g;

/** The longest emoji has 15 code units. Combining marks can make one grapheme arbitrarily long. */
const MAX_GRAPHEME_CODE_UNITS = 32;

export type NameIssue = "blank" | "tooLong";

/** Returns `name` trimmed and on one line. */
export function sanitizeName(name: string): string {
    return name.replace(CONTROL_CHARACTERS_PATTERN, " ").trim();
}

export function isBlank(text: string): boolean {
    return BLANK_PATTERN.test(sanitizeName(text));
}

/** Sanitizes `name` and ends it after `maxLength` graphemes, or before an oversized grapheme. */
export function truncateName(name: string, maxLength: number): string {
    const graphemes: string[] = [];
    for (const grapheme of splitGraphemes(sanitizeName(name))) {
        if (graphemes.length === maxLength || grapheme.length > MAX_GRAPHEME_CODE_UNITS) break;
        graphemes.push(grapheme);
    }
    return graphemes.join("").trim();
}

export function findNameIssue(name: string, maxLength: number): NameIssue | null {
    if (isBlank(name)) return "blank";
    return truncateName(name, maxLength) === sanitizeName(name) ? null : "tooLong";
}

/** Sanitizes `name` and, if it is taken, appends " (2)", " (3)" and so on without exceeding `maxLength`. */
export function addCopySuffix(name: string, takenNames: string[], maxLength: number): string {
    const normalizedTakenNames = new Set(takenNames.map((takenName) => takenName.normalize()));
    let candidate = sanitizeName(name);
    for (let copyNumber = 2; normalizedTakenNames.has(candidate.normalize()); copyNumber++) {
        const suffix = ` (${copyNumber})`;
        candidate = truncateName(name, maxLength - suffix.length) + suffix;
    }
    return candidate;
}

/** Like `addCopySuffix`, but throws the UserError `invalidName` when `name` is blank or too long. */
export function createUniqueName(name: string, takenNames: string[], maxLength: number): string {
    if (findNameIssue(name, maxLength)) throw new UserError("invalidName");
    return addCopySuffix(name, takenNames, maxLength);
}
