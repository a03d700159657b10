export const FILMS_PER_AD = 15;

/** True if an ad follows the `filmCount`th film card that a user has ever been shown. */
export function isAdAfter(filmCount) {
  return filmCount > 0 && filmCount % FILMS_PER_AD === 0;
}
