export const fetchGuestInvitation = (api, code) =>
  api.get('/guest-invitation', { params: { code } });

export const createGuest = (api, { code, name }) => api.post('/auth/guest', { code, name });
