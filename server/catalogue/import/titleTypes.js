import { splitWords } from '../titleWords.js';

// IMDb writes a type as `tvSeries` or `TV Series`, or in the account's language. A TV movie, a short
// and a direct-to-video release are films.
const NON_FILM_PATTERN =
  /seri|episod|folge|show|special|tvshort|podcast|musi[ck]|game|jeu|spiel$|juego|gioco|jogo/;

/** Returns whether a row with IMDb's `titleType` is a film. A row without a type is one. */
export function isFilmType(titleType = '') {
  return !NON_FILM_PATTERN.test(splitWords(titleType).join(''));
}
