export const fetchViewings = (api) => api.get('/viewings');

export const createViewing = (api, { filmId, companionIds }) =>
  api.post('/viewings', { filmId, companionIds });

export const cancelViewing = (api, viewingId) => api.delete(`/viewings/${viewingId}`);

export const saveOutcome = (api, { viewingId, outcome }) =>
  api.put(`/viewings/${viewingId}/outcome`, { outcome });

/** `listName` is 'wanted' or 'watched'. */
export const fetchSharedFilms = (api, listName, companionIds, cursor) =>
  api.get(`/shared-films/${listName}`, { params: { companionIds: companionIds.join(), cursor } });
