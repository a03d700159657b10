import { z } from 'zod';
import { MAX_GUEST_NAME_LENGTH } from '../guests.js';
import { cleanGuestName } from '../text.js';
import { codeEntrySchema } from './codes.js';
import { createTextSchema } from './common.js';

const nameSchema = createTextSchema({ label: 'Your name', min: 1, max: MAX_GUEST_NAME_LENGTH });

export const guestSchema = codeEntrySchema.extend({
  name: z.string('Your name is missing.').overwrite(cleanGuestName).pipe(nameSchema),
});

export const guestNameSchema = guestSchema.pick({ name: true });
