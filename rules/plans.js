export const PRODUCT_IDS = ['premium', 'couple'];

export const PLAN_LIMITS = {
  free: { takesPerFilm: 1, sessionsPerDay: 5, tribes: 3, vaultEntries: 5 },
  premium: { takesPerFilm: Infinity, sessionsPerDay: Infinity, tribes: 20, vaultEntries: Infinity },
};
