import { z } from 'zod';
import { parseSignInCode } from '../codes.js';
import { GENRES } from '../genres.js';
import { cleanHandle, cleanIdentifier } from '../text.js';
import { photoUrlSchema } from './photos.js';

export const MIN_GENRES = 3;
export const MAX_GENRES = 10;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the email.';
const WRONG_HANDLE_MESSAGE = "That isn't your handle.";

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(cleanIdentifier)
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .pipe(z.email(EMAIL_MESSAGE));

export const handleSchema = z
  .string('Choose a handle.')
  .overwrite(cleanHandle)
  .min(3, 'A handle needs at least 3 characters.')
  .max(20, 'A handle can have at most 20 characters.')
  .regex(/^\w*$/, 'Use only letters, digits and underscores.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeLoginSchema = z.object({
  email: emailSchema,
  code: z.string(CODE_MESSAGE).transform(parseSignInCode).pipe(z.string(CODE_MESSAGE)),
});

export const nonceRequestSchema = z.object({ provider: z.string() });

export const socialLoginSchema = nonceRequestSchema.extend({
  idToken: z.string(),
  nonce: z.string(),
});

export const profileSchema = z.object({
  handle: handleSchema,
  genres: z
    .array(z.enum(GENRES))
    .overwrite((genres) => [...new Set(genres)])
    .min(MIN_GENRES, `Pick at least ${MIN_GENRES} genres.`)
    .max(MAX_GENRES, `Pick at most ${MAX_GENRES} genres.`),
  photoUrl: photoUrlSchema.nullish(),
  bannerUrl: photoUrlSchema.nullish(),
});

/** Returns the schema of a deletion request, which the user confirms by typing `ownHandle`. */
export function createDeletionSchema(ownHandle) {
  const isOwnHandle = (text) =>
    handleSchema.safeParse(text).data?.toLowerCase() === ownHandle.toLowerCase();
  return z.object({
    handle: z.string(WRONG_HANDLE_MESSAGE).refine(isOwnHandle, WRONG_HANDLE_MESSAGE),
  });
}
