import { fitText, LINE_HEIGHT_EM } from "./textLayout";

const BOX = { width: 270, height: 270, minFontSize: 29, maxFontSize: 130 };
const FAMILY_EMOJI = "👨‍👩‍👧";

describe("fitText", () => {
    it("uses maxFontSize for a short text", () => {
        expect(fitText("OK", BOX)).toEqual({ fontSize: 130, lines: ["OK"] });
    });

    it.each([
        ["a space", "Wash hands", ["Wash", "hands"]],
        ["a full-width space", "てを\u3000あらう", ["てを", "あらう"]],
    ])("breaks a line at %s", (_separator, text, expectedLines) => {
        expect(fitText(text, BOX).lines).toEqual(expectedLines);
    });

    it("shrinks the font to keep a word on one line", () => {
        expect(fitText("toothbrush", BOX).lines).toEqual(["toothbrush"]);
    });

    it("never breaks a line inside a grapheme", () => {
        expect(fitText(FAMILY_EMOJI.repeat(14), BOX).lines).toEqual([FAMILY_EMOJI.repeat(7), FAMILY_EMOJI.repeat(7)]);
    });

    it.each(["W", "あ", "🧼"])("fits 40 of %s in the height of the box", (grapheme) => {
        const { fontSize, lines } = fitText(grapheme.repeat(40), BOX);
        expect(lines.length * fontSize * LINE_HEIGHT_EM).toBeLessThanOrEqual(BOX.height);
    });
});
