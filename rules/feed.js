/** Everyone's feed opens with the same films, so that new users have films in common. */
export const OPENING_FILM_COUNT = 15;
