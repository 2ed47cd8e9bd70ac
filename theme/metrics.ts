export const GUTTER = 16;
export const ANIMATION_DURATION_MS = 200;
/** Android's largest text size. At iOS's largest, 3.6, the bars around a list would leave it no height. */
export const MAX_FONT_SCALE = 2;
/** For an element that floats above the screen. */
export const FLOATING_SHADOW = "0 6px 20px rgba(0, 0, 0, 0.22)";
