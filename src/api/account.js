export const fetchConfig = (api) => api.get('/config');

export const isServerReachable = (api) =>
  api.get('/health').then(
    () => true,
    () => false,
  );

export const requestSignInCode = (api, email) => api.post('/auth/code', { email });

export const submitLogin = (api, credentials) => api.post('/auth/login', credentials);

export const revokeToken = (api) => api.post('/auth/logout');

export const fetchAccount = (api) => api.get('/me');

export const fetchActivity = (api) => api.get('/me/activity');

export const updateProfile = (api, changes) => api.patch('/me', changes);

export const requestNonce = (api, provider) => api.post('/auth/nonce', { provider });

export const requestDeletion = (api, confirmation) => api.post('/me/deletion', confirmation);

export const requestSuspendedDeletion = (api, body) => api.post('/auth/deletion', body);
