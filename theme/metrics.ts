export const GUTTER = 16;
export const ANIMATION_DURATION_MS = 200;
/** For an element that floats above the screen. */
export const FLOATING_SHADOW = "0 6px 20px rgba(0, 0, 0, 0.22)";
