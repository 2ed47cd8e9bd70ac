export const MAX_CARD_COUNT = 2000;
export const MAX_PAGE_COUNT = 100;
export const MAX_STEP_SET_COUNT = 200;
export const MAX_STEP_COUNT = 50;
export const MAX_REWARD_COUNT = 3;

/** Android's AsyncStorage saves a larger row but cannot read it back. */
export const MAX_DATABASE_BYTES = 1_800_000;

// Text lengths count graphemes.
export const MAX_CARD_NAME_LENGTH = 40;
export const MAX_CARD_TEXT_LENGTH = 40;
export const MAX_PAGE_NAME_LENGTH = 30;
export const MAX_STEP_SET_NAME_LENGTH = 40;

export const MAX_VOICE_SECONDS = 30;
export const MAX_MOVIE_SECONDS = 60;
export const MAX_PHOTO_SIZE_PX = 1600;
export const MAX_THUMBNAIL_SIZE_PX = 480;
