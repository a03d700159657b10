import { z } from 'zod';
import { GENRES } from '../genres.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_GENRES = 3;
export const MAX_GENRES = 10;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the email.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .pipe(z.email(EMAIL_MESSAGE));

export const handleSchema = z
  .string('Choose a handle.')
  .trim()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .min(3, 'A handle needs at least 3 characters.')
  .max(20, 'A handle can have at most 20 characters.')
  .regex(/^\w*$/, 'Use only letters, digits and underscores.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeLoginSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
});

export const profileSchema = z.object({
  handle: handleSchema,
  genres: z
    .array(z.enum(GENRES))
    .overwrite((genres) => [...new Set(genres)])
    .min(MIN_GENRES, `Pick at least ${MIN_GENRES} genres.`)
    .max(MAX_GENRES, `Pick at most ${MAX_GENRES} genres.`),
});
