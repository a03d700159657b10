import { addMilliseconds, DAY_MS } from '../../rules/time.js';

/** Creates a public Tribe, unless `details` say otherwise, which `members` then join in order. */
export async function createTribe(owner, { members = [], ...details } = {}) {
  const tribe = await owner.post('/tribes', {
    name: 'Night Owls',
    visibility: 'public',
    ...details,
  });
  if (tribe.visibility === 'private' && members.length > 0) {
    await inviteToTribe(owner, tribe, members);
  }
  for (const member of members) await joinTribe(member, tribe);
  return tribe;
}

export function joinTribe(user, tribe) {
  return user.post(`/tribes/${tribe.id}/join`);
}

export function inviteToTribe(owner, tribe, invitees) {
  const inviteeIds = invitees.map((invitee) => invitee.id);
  return owner.post(`/tribes/${tribe.id}/invitations`, { inviteeIds });
}

/** Schedules the catalogue's first film for tomorrow, unless `details` say otherwise. */
export async function scheduleParty(server, owner, tribe, details) {
  const [filmId] = await server.listFilmIds(1);
  const startsAt = addMilliseconds(server.clock.now(), DAY_MS);
  return owner.post(`/tribes/${tribe.id}/parties`, { filmId, startsAt, ...details });
}
