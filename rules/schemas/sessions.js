import { z } from 'zod';
import { RATING_LIMITS } from '../certificates.js';
import { GENRES } from '../genres.js';
import { MAX_PARTICIPANTS, SESSION_KINDS, SESSION_SOURCES, VOTE_VERDICTS } from '../sessions.js';
import { filmIdSchema, idSchema, instantSchema } from './common.js';

const MAX_RUNTIME_MINUTES = 1000;

const inviteeIdsSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)])
  .max(MAX_PARTICIPANTS - 1, `A session has room for ${MAX_PARTICIPANTS} people.`);

const deckFields = {
  source: z.enum(SESSION_SOURCES),
  genre: z.enum(GENRES, 'Choose a genre.').nullish(),
  maxRuntime: z.int().min(1).max(MAX_RUNTIME_MINUTES).nullish(),
  maxRating: z.enum(RATING_LIMITS).nullish(),
  rewatches: z.boolean().default(false),
};

/** `genre` is required with the source 'genre', and null with any other. */
function createSetupSchema(fields) {
  return z
    .object(fields)
    .refine(({ source, genre }) => source !== 'genre' || genre, {
      path: ['genre'],
      error: 'Choose a genre.',
    })
    .transform((setup) => ({ ...setup, genre: setup.source === 'genre' ? setup.genre : null }));
}

export const deckSetupSchema = createSetupSchema(deckFields);

export const sessionSetupSchema = createSetupSchema({
  ...deckFields,
  kind: z.enum(SESSION_KINDS).default('friends'),
  source: deckFields.source.optional(),
  inviteeIds: inviteeIdsSchema.default([]),
}).transform((setup) => ({
  ...setup,
  source: setup.source ?? (setup.kind === 'couple' ? 'watchlists' : 'feed'),
}));

export const invitationSchema = z.object({ inviteeIds: inviteeIdsSchema.min(1) });

export const sessionEndSchema = z.object({ filmId: filmIdSchema.optional() }).default({});

export const pickSchema = z.object({ filmId: filmIdSchema });

export const unvoteSchema = z.object({
  sessionId: idSchema,
  filmId: filmIdSchema,
  queue: z.object({ id: z.guid().toLowerCase(), sequence: z.int32().min(0) }).optional(),
});

export const voteSchema = unvoteSchema.extend({
  verdict: z.enum(VOTE_VERDICTS),
  isSeen: z.boolean().default(false),
  at: instantSchema.optional(),
  sentAt: instantSchema.optional(),
});
