import { z } from 'zod';
import { MAX_PARTICIPANTS } from '../sessions.js';
import { VIEWING_OUTCOMES } from '../viewings.js';
import { filmIdSchema, idSchema } from './common.js';

export const companionIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_PARTICIPANTS - 1)
  .overwrite((ids) => [...new Set(ids)]);

export const viewingSchema = z.object({ filmId: filmIdSchema, companionIds: companionIdsSchema });

export const outcomeSchema = z.object({ outcome: z.enum(VIEWING_OUTCOMES).nullable() });
