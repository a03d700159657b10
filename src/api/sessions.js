const getSessionPath = (sessionId) => `/sessions/${encodeURIComponent(sessionId)}`;

export const fetchSession = (api, sessionId) => api.get(getSessionPath(sessionId));
export const fetchSessions = (api, state, cursor) =>
  api.get('/sessions', { params: { state, cursor } });
export const fetchRecentGroups = (api) => api.get('/session-groups');
export const createSession = (api, setup, config) => api.post('/sessions', setup, config);
export const joinSession = (api, code) => api.post('/sessions/join', { code });
export const startSession = (api, { id }) => api.post(`${getSessionPath(id)}/start`);
export const continueSession = (api, sessionId) => api.post(`${getSessionPath(sessionId)}/next`);
export const repeatSession = (api, sessionId) => api.post(`${getSessionPath(sessionId)}/repeat`);
export const endSession = (api, { sessionId, filmId }) =>
  api.post(`${getSessionPath(sessionId)}/end`, { filmId });
export const pickFilm = (api, { sessionId, filmId }) =>
  api.post(`${getSessionPath(sessionId)}/pick`, { filmId });

export const fetchDeckPreview = (api, sessionId) =>
  api.get(`${getSessionPath(sessionId)}/deck-preview`);
export const changeDeckSetup = (api, { sessionId, setup }) =>
  api.put(`${getSessionPath(sessionId)}/setup`, setup);
export const removeParticipant = (api, { sessionId, userId }) =>
  api.delete(`${getSessionPath(sessionId)}/participants/${userId}`);

export const inviteToSession = (api, { sessionId, inviteeIds }) =>
  api.post(`${getSessionPath(sessionId)}/invitations`, { inviteeIds });
export const fetchInvitations = (api) => api.get('/session-invitations');
export const declineInvitation = (api, sessionId) =>
  api.delete(`/session-invitations/${sessionId}`);
