// Answers of GET /me/activity.

export const NEW_USER_ACTIVITY = {
  hasPlayedSession: false,
  hasImportedHistory: false,
  hasMatches: false,
  hasSeenMatches: false,
  hasSavedFilm: false,
  hasWrittenTake: false,
  hasJoinedTribe: false,
  hasOpenedVault: false,
  lastJudgedFilm: null,
  recentSessionCount: 0,
  vaultTakeCount: 0,
};

/** A user who has tried every feature and reached every limit of the free plan. */
export const HEAVY_USER_ACTIVITY = {
  hasPlayedSession: true,
  hasImportedHistory: true,
  hasMatches: true,
  hasSeenMatches: true,
  hasSavedFilm: true,
  hasWrittenTake: true,
  hasJoinedTribe: true,
  hasOpenedVault: true,
  lastJudgedFilm: {
    id: 'film-1',
    title: 'Film 1',
    genres: ['Drama'],
    posterUrl: '/posters/1.webp',
  },
  recentSessionCount: 5,
  vaultTakeCount: 6,
};
