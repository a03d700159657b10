export const fetchCouple = (api) => api.get('/couple');
export const fetchCoupleWatchlists = (api) => api.get('/couple/watchlists');
export const createLinkCode = (api) => api.post('/couple/code');
export const linkPartner = (api, code) => api.post('/couple/link', { code });
export const unlinkPartner = (api) => api.delete('/couple/link');
