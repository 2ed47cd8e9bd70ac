import { collectGraphemes, countGraphemes } from "unicode-segmenter/grapheme";
import { UserError } from "./userError";

/** Whitespace, zero-width characters, direction marks and variation selectors. */
const BLANK_PATTERN = /^[\s\u200B-\u200F\u2060\uFE0E\uFE0F]*$/;

export type NameIssue = "blank" | "tooLong";

export function isBlank(text: string): boolean {
    return BLANK_PATTERN.test(text);
}

export function findNameIssue(name: string, maxLength: number): NameIssue | null {
    if (isBlank(name)) return "blank";
    return countGraphemes(name.trim()) > maxLength ? "tooLong" : null;
}

export function truncateName(name: string, maxLength: number): string {
    return collectGraphemes(name.trim()).slice(0, maxLength).join("").trim();
}

/** Trims `name` and, if it is taken, appends " (2)", " (3)" and so on without exceeding `maxLength`. */
export function addCopySuffix(name: string, takenNames: string[], maxLength: number): string {
    const normalizedTakenNames = new Set(takenNames.map((takenName) => takenName.normalize()));
    let candidate = name.trim();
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
