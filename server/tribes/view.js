import { requireVisibleTribe } from './guards.js';
import { listVisibleMembers } from './memberQueries.js';

/** Returns a Tribe as the viewer may see it. Only members learn who its members are. */
export async function getTribe(db, viewerId, tribeId) {
  const tribe = await requireVisibleTribe(db, viewerId, tribeId);
  const members = tribe.isMember ? await listVisibleMembers(db, viewerId, tribeId) : [];
  return { ...tribe, members, memberIds: members.map((member) => member.id) };
}
