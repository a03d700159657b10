export const fetchContacts = (api) => api.get('/contacts');
export const fetchPerson = (api, userId) => api.get(`/people/${encodeURIComponent(userId)}`);
export const fetchPersonByHandle = (api, handle) =>
  api.get(`/handles/${encodeURIComponent(handle)}`);
