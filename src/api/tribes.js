const buildTribePath = (tribeId) => `/tribes/${encodeURIComponent(tribeId)}`;

export const fetchJoinedTribes = (api) => api.get('/tribes');

export const fetchTribeInvitations = (api) => api.get('/tribes/invitations');

export const searchTribes = (api, search, cursor) =>
  api.get('/tribes/public', { params: { search, cursor } });

export const fetchTribe = (api, tribeId) => api.get(buildTribePath(tribeId));

export const createTribe = (api, details, config) => api.post('/tribes', details, config);

export const joinTribe = (api, tribeId) => api.post(`${buildTribePath(tribeId)}/join`);

export const leaveTribe = (api, tribeId) => api.post(`${buildTribePath(tribeId)}/leave`);

export const inviteToTribe = (api, { tribeId, inviteeIds }) =>
  api.post(`${buildTribePath(tribeId)}/invitations`, { inviteeIds });

export const declineTribeInvitation = (api, tribeId) =>
  api.post(`${buildTribePath(tribeId)}/decline`);

export const removeMember = (api, { tribeId, userId }) =>
  api.delete(`${buildTribePath(tribeId)}/members/${userId}`);

export const fetchParties = (api, tribeId) => api.get(`${buildTribePath(tribeId)}/parties`);

export const scheduleParty = (api, { tribeId, filmId, startsAt }, config) =>
  api.post(`${buildTribePath(tribeId)}/parties`, { filmId, startsAt }, config);

export const cancelParty = (api, party) =>
  api.delete(`${buildTribePath(party.tribeId)}/parties/${party.id}`);

export const sendRsvp = (api, { party, answer }) =>
  api.put(`${buildTribePath(party.tribeId)}/parties/${party.id}/rsvp`, { answer });
