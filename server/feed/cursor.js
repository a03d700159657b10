import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { z } from 'zod';
import { FILM_ACTIONS } from '../../rules/swipes.js';

/**
 * The whole state of a feed. The cursor carries it, so the server stores nothing and a cursor can
 * be sent at any time, and any number of times.
 *
 * @typedef {object} FeedPosition
 * @property {number[]} dealtOrdinals The films dealt in this pass through the catalogue.
 * @property {[number, string | null][]} recentCards The last cards dealt, oldest first: each film's
 *   ordinal and the user's swipe on it at that time.
 */

const START_POSITION = { dealtOrdinals: [], recentCards: [] };
const MAX_INFLATED_BYTES = 256 * 1024;

const payloadSchema = z.object({
  gaps: z.array(z.int32().positive()),
  recentCards: z.array(z.tuple([z.int32(), z.enum(FILM_ACTIONS).nullable()])),
});

/** @param {FeedPosition} position */
export function encodeFeedCursor({ dealtOrdinals, recentCards }) {
  // The gaps between sorted ordinals are small numbers, which compress to a few bits each.
  const ordinals = dealtOrdinals.toSorted((a, b) => a - b);
  const gaps = ordinals.map((ordinal, index) => ordinal - (ordinals[index - 1] ?? 0));
  return deflateRawSync(JSON.stringify({ gaps, recentCards })).toString('base64url');
}

function decodeFeedCursor(cursor) {
  const compressed = Buffer.from(cursor, 'base64url');
  const json = inflateRawSync(compressed, { maxOutputLength: MAX_INFLATED_BYTES });
  const { gaps, recentCards } = payloadSchema.parse(JSON.parse(json));
  const dealtOrdinals = [];
  for (const gap of gaps) dealtOrdinals.push((dealtOrdinals.at(-1) ?? 0) + gap);
  return { dealtOrdinals, recentCards };
}

/** Parses an optional cursor into a FeedPosition. */
export const feedCursorSchema = z
  .string()
  .default('')
  .transform((cursor, parseContext) => {
    try {
      return cursor ? decodeFeedCursor(cursor) : START_POSITION;
    } catch {
      parseContext.addIssue('cursor: expected the nextCursor of an earlier page');
      return z.NEVER;
    }
  });
