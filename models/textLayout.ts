import { collectGraphemes } from "unicode-segmenter/grapheme";

export const LINE_HEIGHT_EM = 1.25;

const FONT_SIZE_STEP = 0.92;

/** Approximate advance widths of the card font, in em. The first matching pattern applies. */
const GRAPHEME_WIDTHS: [RegExp, number][] = [
    [/^[ .,:;'!|iljI]$/, 0.34],
    [/^[frt()"-]$/, 0.5],
    [/^[mwMW@%]$/, 0.96],
    [/^[a-z]$/, 0.59],
    [/^[ -~\u00A0-\u024F][\u0300-\u036F]*$/, 0.72],
    [/^[\u3000-\u9FFF\uFF00-\uFFEF]/, 1],
];
/** Emoji and every other script. */
const DEFAULT_GRAPHEME_WIDTH = 1.3;

export interface TextBox {
    width: number;
    height: number;
    minFontSize: number;
    maxFontSize: number;
}

interface Segment {
    text: string;
    widthEm: number;
}

function measureGraphemes(text: string): Segment[] {
    return collectGraphemes(text).map((grapheme) => ({
        text: grapheme,
        widthEm: GRAPHEME_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ?? DEFAULT_GRAPHEME_WIDTH,
    }));
}

function measureWord(text: string): Segment {
    return { text, widthEm: measureGraphemes(text).reduce((sum, grapheme) => sum + grapheme.widthEm, 0) };
}

/** Breaks at whitespace, and between graphemes only in a word that is wider than a line. */
function wrapWords(words: Segment[], lineWidthEm: number): string[] {
    const segments = words.flatMap((word) => (word.widthEm > lineWidthEm ? measureGraphemes(word.text) : [word]));
    const lines: Segment[] = [];
    for (const segment of segments) {
        const line = lines.at(-1);
        const isWhitespace = segment.text.trim() === "";
        if (line && (isWhitespace || line.widthEm + segment.widthEm <= lineWidthEm)) {
            line.text += segment.text;
            line.widthEm += segment.widthEm;
        } else {
            lines.push({ ...segment });
        }
    }
    return lines.map((line) => line.text.trim());
}

/**
 * Finds the largest font size at which `text` fits `box`. Above `box.minFontSize` the size also shrinks to keep every
 * word whole. SVG text does not wrap by itself, and no platform measures text synchronously.
 */
export function fitText(text: string, box: TextBox): { fontSize: number; lines: string[] } {
    const words = text.trim().split(/(\s+)/).map(measureWord);
    const widestWordEm = Math.max(...words.map((word) => word.widthEm));

    let fontSize = Math.max(box.minFontSize, Math.min(box.maxFontSize, Math.floor(box.width / widestWordEm)));
    let lines = wrapWords(words, box.width / fontSize);
    while (fontSize > box.minFontSize && lines.length * fontSize * LINE_HEIGHT_EM > box.height) {
        fontSize = Math.max(box.minFontSize, Math.floor(fontSize * FONT_SIZE_STEP));
        lines = wrapWords(words, box.width / fontSize);
    }
    return { fontSize, lines };
}
