import { z } from 'zod';
import { MAX_TAKE_LENGTH, MIN_TAKE_LENGTH } from '../takes.js';
import { createTextSchema } from './common.js';

export const takeSchema = z.object({
  verdict: z.enum(['love', 'hate'], 'Pick a side: love or hate.'),
  text: createTextSchema({
    label: 'Your take',
    min: MIN_TAKE_LENGTH,
    max: MAX_TAKE_LENGTH,
    isMultiline: true,
  }),
  spoiler: z.boolean().default(false),
});

/** The value 0 withdraws a vote. */
export const takeVoteSchema = z.object({ value: z.literal([1, -1, 0]) });
