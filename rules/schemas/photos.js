import { z } from 'zod';

export const UNKNOWN_PHOTO_MESSAGE = "That photo isn't available. Choose it again.";

/** The `url` that POST /uploads returns. */
export const photoUrlSchema = z
  .string(UNKNOWN_PHOTO_MESSAGE)
  .regex(/^\/photos\/[0-9a-f]{32}\.webp$/, UNKNOWN_PHOTO_MESSAGE);
