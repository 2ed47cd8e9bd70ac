/** Text around the steps grows less than other text, so that the pictures keep their room. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** The width beside a tile that the close-up button needs. */
export const STEP_SIDE_WIDTH = 68;

/** Fits the timer's text at `MAX_CONTROL_FONT_SCALE`. */
export const TIMER_HEIGHT = 36;

/** The learner's smallest touch target. */
export const MIN_TILE_WIDTH = 64;
