const PAGE_SIZE = 20;

export const fetchFeedPage = (api, cursor) =>
  api.get('/films', { params: { cursor, limit: PAGE_SIZE } });

export const fetchFilm = (api, filmId) => api.get(`/films/${encodeURIComponent(filmId)}`);

export const searchFilms = (api, title) => api.get('/search', { params: { title } });

export const sendSwipes = (api, swipes) => api.post('/swipes', { swipes });

export const lookUpSwipes = (api, filmIds) => api.post('/swipes/lookup', { filmIds });

export const fetchWatchlist = (api, cursor) => api.get('/watchlist', { params: { cursor } });

export const removeFromWatchlist = (api, filmId) =>
  api.delete(`/watchlist/${encodeURIComponent(filmId)}`);

export const markFilmWatched = (api, filmId) => api.put(`/watched/${encodeURIComponent(filmId)}`);
