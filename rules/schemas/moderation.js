import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';

const MAX_REASON_LENGTH = 500;

const targetSchema = z.object({
  targetType: z.enum(['take', 'message', 'user']),
  targetId: idSchema,
});

export const reportSchema = targetSchema.extend({
  reason: createTextSchema({ label: 'The reason', min: 1, max: MAX_REASON_LENGTH }),
});

export const decisionSchema = targetSchema.extend({
  action: z.enum(['hide', 'dismiss', 'suspend']),
});
