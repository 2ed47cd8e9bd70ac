import { useFontScale } from "@/hooks/useFontScale";

const BODY_LINE_HEIGHT = 22;
const ROW_LINE_COUNT = 2;
const ROW_VERTICAL_PADDING = 12;

/** The height of every sortable row. It holds two lines of body text at the system text size. */
export function useRowHeight(): number {
    const fontScale = Math.max(1, useFontScale());
    return Math.ceil(BODY_LINE_HEIGHT * fontScale) * ROW_LINE_COUNT + 2 * ROW_VERTICAL_PADDING;
}
