import { z } from 'zod';
import { MAX_SWIPES_PER_REQUEST, SWIPE_ACTIONS } from '../swipes.js';
import { filmIdSchema, instantSchema } from './common.js';

/** Checks only the envelope, so that one malformed entry does not fail the others. */
export const swipeBatchSchema = z.object({
  swipes: z.array(z.looseObject({ id: z.string().max(100) })).max(MAX_SWIPES_PER_REQUEST),
});

export const swipeEntrySchema = z.discriminatedUnion('action', [
  z.object({
    id: z.guid(),
    action: z.enum(SWIPE_ACTIONS),
    filmId: filmIdSchema,
    at: instantSchema,
  }),
  z.object({ id: z.guid(), action: z.literal('undo'), undoes: z.guid().toLowerCase() }),
]);
