import { z } from 'zod';
import { FILM_ACTIONS, MAX_SWIPES_PER_REQUEST } from '../swipes.js';
import { filmIdSchema, instantSchema } from './common.js';

const swipeIdSchema = z.guid().toLowerCase();

/** Checks only the envelope, so that one malformed entry does not fail the others. */
export const swipeBatchSchema = z.object({
  swipes: z.array(z.looseObject({ id: z.string().max(100) })).max(MAX_SWIPES_PER_REQUEST),
  sentAt: instantSchema.optional(),
});

export const swipeEntrySchema = z.discriminatedUnion('action', [
  z.object({
    id: swipeIdSchema,
    action: z.enum(FILM_ACTIONS),
    filmId: filmIdSchema,
    at: instantSchema,
    after: swipeIdSchema.optional(),
  }),
  z.object({ id: swipeIdSchema, action: z.literal('undo'), undoes: swipeIdSchema }),
]);
