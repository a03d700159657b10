import { listFilmsByIds } from '../films/queries.js';
import { decodeVerdicts } from '../taste/verdictCodes.js';

const MAX_LISTED_FILMS = 30;

/** Returns `{ film, myVerdict, isAgreed }` for each film that both users loved or hated. */
function listCommonFilms(tasteIndex, viewerId, otherId) {
  const myVerdicts = decodeVerdicts(tasteIndex.getProfile(viewerId).verdictCodes);
  const theirVerdicts = decodeVerdicts(tasteIndex.getProfile(otherId).verdictCodes);
  return [...myVerdicts]
    .filter(([ordinal]) => theirVerdicts.has(ordinal))
    .map(([ordinal, myVerdict]) => ({
      film: tasteIndex.getFilmByOrdinal(ordinal),
      myVerdict,
      isAgreed: theirVerdicts.get(ordinal) === myVerdict,
    }));
}

/** Returns the ids of the films on which both gave `verdict`, the viewer's latest first. */
function listAgreedFilmIds(commonFilms, verdict) {
  return commonFilms
    .filter(({ myVerdict, isAgreed }) => isAgreed && myVerdict === verdict)
    .map(({ film }) => film.id)
    .reverse();
}

function calculateGenreOverlap(commonFilms) {
  const genres = new Set(commonFilms.flatMap(({ film }) => film.genres));
  return [...genres]
    .map((genre) => {
      const inGenre = commonFilms.filter(({ film }) => film.genres.includes(genre));
      const agreementCount = inGenre.filter(({ isAgreed }) => isAgreed).length;
      const overlap = inGenre.length;
      return { genre, agreement: Math.round((100 * agreementCount) / overlap), overlap };
    })
    .sort((a, b) => b.overlap - a.overlap || a.genre.localeCompare(b.genre));
}

/** Finds the clash on which everyone else is most one-sided. More verdicts break a tie. */
function findBiggestClash(tasteIndex, commonFilms) {
  const clashes = commonFilms
    .filter(({ isAgreed }) => !isAgreed)
    .map(({ film, myVerdict }) => {
      // The pair itself accounts for one love and one hate.
      const loves = tasteIndex.countLoves(film.ordinal) - 1;
      const verdicts = tasteIndex.countVerdicts(film.ordinal) - 2;
      const majorityShare = verdicts > 0 ? Math.max(loves, verdicts - loves) / verdicts : 0;
      return { film, myVerdict, majorityShare, verdicts };
    });
  return clashes.sort(
    (a, b) =>
      b.majorityShare - a.majorityShare ||
      b.verdicts - a.verdicts ||
      a.film.ordinal - b.film.ordinal,
  )[0];
}

async function describeClash(db, { film, myVerdict }) {
  const [fullFilm] = await listFilmsByIds(db, [film.id]);
  return { film: fullFilm, myVerdict };
}

/** Returns the premium insights into a pair, from the viewer's side. */
export async function getInsights(db, tasteIndex, viewerId, otherId) {
  const commonFilms = listCommonFilms(tasteIndex, viewerId, otherId);
  const lovedIds = listAgreedFilmIds(commonFilms, 'love');
  const hatedIds = listAgreedFilmIds(commonFilms, 'hate');
  const clash = findBiggestClash(tasteIndex, commonFilms);
  return {
    sharedLoveCount: lovedIds.length,
    sharedHateCount: hatedIds.length,
    sharedLoves: await listFilmsByIds(db, lovedIds.slice(0, MAX_LISTED_FILMS)),
    sharedHates: await listFilmsByIds(db, hatedIds.slice(0, MAX_LISTED_FILMS)),
    genreOverlap: calculateGenreOverlap(commonFilms),
    biggestClash: clash ? await describeClash(db, clash) : null,
  };
}
