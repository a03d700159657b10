/** Counting stops here, so that a long unread thread costs no more than a short one. */
export const MAX_UNREAD_COUNT = 10;

export const MAX_MESSAGES_PER_HOUR = 1000;
