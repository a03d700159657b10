export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1600;
