import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';
import { photoUrlSchema } from './photos.js';

export const messageSchema = z
  .object({
    threadId: idSchema,
    text: createTextSchema({ label: 'A message', max: 1000, isMultiline: true }).nullish(),
    photoUrl: photoUrlSchema.nullish(),
    clientId: z.uuid().nullish(),
  })
  .refine(({ text, photoUrl }) => text || photoUrl, {
    path: ['text'],
    error: 'Write a message or add a photo.',
  })
  .transform((message) => ({ ...message, text: message.text || null }));

export const readMarkSchema = z.object({ messageId: idSchema });
