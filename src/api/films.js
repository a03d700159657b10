const FEED_PAGE_SIZE = 20;
const LIST_PAGE_SIZE = 100;

export const fetchFeedPage = (api, cursor) =>
  api.get('/films', { params: { cursor, limit: FEED_PAGE_SIZE } });

export const fetchFilm = (api, filmId) => api.get(`/films/${encodeURIComponent(filmId)}`);

export const searchFilms = (api, title) => api.get('/search', { params: { title } });

export const sendSwipes = (api, swipes) =>
  api.post('/swipes', { swipes, sentAt: new Date().toISOString() });

export const lookUpSwipes = (api, filmIds) => api.post('/swipes/lookup', { filmIds });

export const fetchFilmCounts = (api) => api.get('/me/films');

export const fetchFilmList = (api, listName, cursor) =>
  api.get(`/me/films/${listName}`, { params: { cursor, limit: LIST_PAGE_SIZE } });
