import { z } from 'zod';
import { RATING_LIMITS } from '../certificates.js';
import { GENRES } from '../genres.js';
import { MAX_PARTICIPANTS, SESSION_KINDS, SESSION_SOURCES, VOTE_VERDICTS } from '../sessions.js';
import { filmIdSchema, idSchema } from './common.js';

const MAX_RUNTIME_MINUTES = 1000;

const inviteeIdsSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)])
  .max(MAX_PARTICIPANTS - 1, `A session has room for ${MAX_PARTICIPANTS} people.`);

export const sessionSetupSchema = z
  .object({
    kind: z.enum(SESSION_KINDS).default('friends'),
    source: z.enum(SESSION_SOURCES).optional(),
    genre: z.enum(GENRES, 'Choose a genre.').nullish(),
    maxRuntime: z.int().min(1).max(MAX_RUNTIME_MINUTES).nullish(),
    maxRating: z.enum(RATING_LIMITS).nullish(),
    inviteeIds: inviteeIdsSchema.default([]),
  })
  .refine(({ source, genre }) => source !== 'genre' || genre, {
    path: ['genre'],
    error: 'Choose a genre.',
  })
  .transform((setup) => ({
    ...setup,
    source: setup.source ?? (setup.kind === 'couple' ? 'watchlists' : 'feed'),
    genre: setup.source === 'genre' ? setup.genre : null,
  }));

export const invitationSchema = z.object({ inviteeIds: inviteeIdsSchema.min(1) });

export const sessionEndSchema = z.object({ filmId: filmIdSchema.optional() }).default({});

export const unvoteSchema = z.object({ sessionId: idSchema, filmId: filmIdSchema });

export const voteSchema = unvoteSchema.extend({ verdict: z.enum(VOTE_VERDICTS) });
