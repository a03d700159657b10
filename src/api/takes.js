const buildFilmTakesPath = (filmId) => `/films/${encodeURIComponent(filmId)}/takes`;

export const fetchFilmTakes = (api, filmId) => api.get(buildFilmTakesPath(filmId));

export const postTake = (api, { filmId, ...fields }, config) =>
  api.post(buildFilmTakesPath(filmId), fields, config);

export const fetchTake = (api, takeId) => api.get(`/takes/${takeId}`);

export const deleteTake = (api, takeId) => api.delete(`/takes/${takeId}`);

export const voteOnTake = (api, takeId, value) => api.put(`/takes/${takeId}/vote`, { value });

export const pinTake = (api, takeId) => api.put(`/takes/${takeId}/pin`);

export const unpinTake = (api, takeId) => api.delete(`/takes/${takeId}/pin`);

export const fetchVaultPage = (api, list, params) => api.get(`/vault/${list}`, { params });
