export const MAX_CAST_SIZE = 3;

/** A film has each of these to a degree from 0 to MAX_TONE. */
export const TONES = ['arthouse', 'dark', 'funny', 'romantic', 'spectacle', 'cerebral'];
export const MAX_TONE = 9;
