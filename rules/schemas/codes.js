import { z } from 'zod';

// Leaves room for a pasted invitation with its link.
const MAX_TEXT_LENGTH = 500;
const MESSAGE = 'Enter the 6-character code.';

/** Accepts any text, because a malformed code gets the same `not_found` as an unknown one. */
export const codeEntrySchema = z.object({
  code: z.string(MESSAGE).trim().min(1, MESSAGE).max(MAX_TEXT_LENGTH, MESSAGE),
});
