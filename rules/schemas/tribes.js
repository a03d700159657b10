import { z } from 'zod';
import { MAX_TRIBE_MEMBERS, RSVP_ANSWERS, TRIBE_VISIBILITIES } from '../tribes.js';
import { createTextSchema, filmIdSchema, idSchema, instantSchema } from './common.js';

export const tribeSchema = z.object({
  name: createTextSchema({ label: 'The name', min: 3, max: 40 }),
  description: createTextSchema({ label: 'The description', max: 300, isMultiline: true }).default(
    '',
  ),
  visibility: z.enum(TRIBE_VISIBILITIES),
});

export const tribeSearchSchema = createTextSchema({ label: 'The search', max: 100 }).default('');

export const tribeInvitationSchema = z.object({
  inviteeIds: z.array(idSchema).min(1).max(MAX_TRIBE_MEMBERS),
});

export const partySchema = z.object({
  filmId: z.string('Choose a film.').pipe(filmIdSchema),
  startsAt: z.string('Choose a date and a time.').pipe(instantSchema),
});

export const rsvpSchema = z.object({ answer: z.enum(RSVP_ANSWERS) });
