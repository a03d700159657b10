export const sendReport = (api, report) => api.post('/reports', report);

export const fetchModerationQueue = (api, cursor) =>
  api.get('/moderation/queue', { params: { cursor } });

export const sendDecision = (api, decision) => api.post('/moderation/decisions', decision);
