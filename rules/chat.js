/** Counting stops here, so that a long unread thread costs no more than a short one. */
export const MAX_UNREAD_COUNT = 10;
