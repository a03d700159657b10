/** A film needs this many loves and hates, together, to be ranked as controversial. */
export const MIN_CONTROVERSY_VERDICTS = 20;

/** Most debated counts the votes of this many days. */
export const DEBATE_WINDOW_DAYS = 30;

/** The values of the period filter, each with the greatest age of a take in days. */
export const PERIOD_DAYS = { week: 7, month: 30, year: 365 };
