import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

function decodeCursor(cursor, parseContext) {
  if (!cursor) return undefined;
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    parseContext.addIssue('cursor: expected the nextCursor of an earlier page');
    return z.NEVER;
  }
}

/** Returns the schema of `?cursor=&limit=`. `positionSchema` describes the decoded cursor. */
export function createPageQuerySchema(positionSchema) {
  return z.object({
    cursor: z.string().optional().transform(decodeCursor).pipe(positionSchema.optional()),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

/** Builds `{ items, nextCursor }` from a query that asked for `limit + 1` rows. */
export function buildPage(rows, limit, getPosition) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getPosition(items.at(-1))) : null;
  return { items, nextCursor };
}

/** Builds the response of a list that is never paged. */
export function buildSinglePage(items) {
  return { items, nextCursor: null };
}
