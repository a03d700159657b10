import { AppError } from '../../rules/errors.js';
import { addMilliseconds } from '../../rules/time.js';
import { findPartyTimeError, MAX_UPCOMING_PARTIES, PARTY_DURATION_MS } from '../../rules/tribes.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { changeTribe, changeTribeInTransaction } from './changeTribe.js';
import { requireMember, requireOwner, requireVisibleTribe } from './guards.js';
import { deleteParty, insertParty, listParties, upsertRsvp } from './partyQueries.js';

function listUpcomingParties(db, viewerId, tribeId, now) {
  return listParties(db, viewerId, tribeId, addMilliseconds(now, -PARTY_DURATION_MS));
}

async function requireUpcomingParty(db, viewerId, { tribeId, partyId }, now) {
  const parties = await listUpcomingParties(db, viewerId, tribeId, now);
  const party = parties.find(({ id }) => id === partyId);
  if (!party) throw new AppError('not_found', 'That watch party is over or was cancelled.');
  return party;
}

export async function getParties({ db, clock }, viewerId, tribeId) {
  requireMember(await requireVisibleTribe(db, viewerId, tribeId));
  return listUpcomingParties(db, viewerId, tribeId, clock.now());
}

async function addParty(db, ownerId, tribe, details, now) {
  requireOwner(tribe, ownerId);
  const timeError = findPartyTimeError(details.startsAt, now);
  if (timeError) throw new AppError('invalid_input', timeError, { field: 'startsAt' });
  const parties = await listUpcomingParties(db, ownerId, tribe.id, now);
  if (parties.length >= MAX_UPCOMING_PARTIES) {
    const message = `A Tribe can plan ${MAX_UPCOMING_PARTIES} watch parties at a time.`;
    throw new AppError('conflict', message);
  }

  const partyId = await insertParty(db, tribe.id, details);
  if (!partyId) throw new AppError('not_found', "We couldn't find that film.");
  return requireUpcomingParty(db, ownerId, { tribeId: tribe.id, partyId }, now);
}

export function scheduleParty(context, ownerId, { tribeId, ...details }, idempotencyKey) {
  return runIdempotentTransaction(context, idempotencyKey, (db) =>
    changeTribeInTransaction(db, ownerId, tribeId, (_db, tribe) =>
      addParty(db, ownerId, tribe, details, context.clock.now()),
    ),
  );
}

/** `partyKey` is `{ tribeId, partyId }`. */
export function cancelParty(context, ownerId, partyKey) {
  return changeTribe(context, ownerId, partyKey.tribeId, async (db, tribe) => {
    requireOwner(tribe, ownerId);
    const party = await requireUpcomingParty(db, ownerId, partyKey, context.clock.now());
    await deleteParty(db, party.id);
  });
}

export function setRsvp(context, userId, partyKey, answer) {
  return changeTribe(context, userId, partyKey.tribeId, async (db, tribe) => {
    requireMember(tribe);
    const party = await requireUpcomingParty(db, userId, partyKey, context.clock.now());
    await upsertRsvp(db, userId, partyKey, answer);
    return { ...party, rsvps: { ...party.rsvps, [userId]: answer } };
  });
}
