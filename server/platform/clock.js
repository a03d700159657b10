/**
 * The source of time for every stored timestamp and deadline. SQL never calls now().
 *
 * @typedef {object} Clock
 * @property {() => Date} now
 */

/** @type {Clock} */
export const systemClock = { now: () => new Date() };
