export const fetchMatches = (api, cursor) => api.get('/matches', { params: { cursor } });

export const fetchCompanions = (api) => api.get('/companions');

export const fetchUnseenMatchCount = (api) => api.get('/matches/unseen');

export const markMatchesSeen = (api) => api.post('/matches/seen');

export const fetchPair = (api, userId) => api.get(`/matches/${encodeURIComponent(userId)}`);

export const fetchBlockedUsers = (api, cursor) => api.get('/blocks', { params: { cursor } });

export const blockUser = (api, userId) => api.put(`/blocks/${userId}`);

export const unblockUser = (api, userId) => api.delete(`/blocks/${userId}`);
