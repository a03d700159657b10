// Why someone might watch a film. A reason reads only that person's swipes and the catalogue.
import { TONES } from '../../rules/films.js';
import { describeFilm } from './filmDescription.js';
import { listJudgedFilms } from './judgedFilms.js';

const NUMBER_WORDS = { 2: 'two', 3: 'three', 4: 'four', 5: 'five' };
// The sum of the differences in the six tones, up to which two films count as alike.
const MAX_TONE_DISTANCE = 7;
const MIN_WELL_KNOWN_FAME = 4;
const MIN_WELL_LIKED_ACCLAIM = 50;

function spellCount(films) {
  return NUMBER_WORDS[films.length] ?? films.length;
}

/** Returns the loved films that satisfy `isRelated`, or none unless they outnumber the hated ones. */
function listRelatedLoves(judgedFilms, isRelated) {
  const related = judgedFilms.filter(({ film }) => isRelated(film));
  const loves = related.filter(({ isLoved }) => isLoved).map(({ film }) => film);
  return loves.length > related.length / 2 ? loves : [];
}

function citeOwnSwipe({ state }) {
  if (state?.isSaved) return 'On your watchlist';
  return state?.verdict === 'love' && !state.isVote ? 'One you already love' : null;
}

function citePreviousFilm({ film, judgedFilms }) {
  const [previous] = listRelatedLoves(judgedFilms, (other) => other.id === film.follows);
  return previous ? `It follows ${previous.title}, which you loved` : null;
}

function citeDirector({ film, judgedFilms }) {
  for (const name of film.directors) {
    const loves = listRelatedLoves(judgedFilms, (other) => other.directors.includes(name));
    if (loves.length > 1) return `You loved ${spellCount(loves)} of ${name}’s films`;
    if (loves.length === 1) return `You loved ${name}’s ${loves[0].title}`;
  }
  return null;
}

function citeLead({ film, judgedFilms }) {
  for (const name of film.cast) {
    const loves = listRelatedLoves(judgedFilms, (other) => other.cast.includes(name));
    if (loves.length > 1) return `You loved ${spellCount(loves)} films with ${name}`;
    if (loves.length === 1) return `You loved ${loves[0].title}, also with ${name}`;
  }
  return null;
}

function citeSimilarFilm({ film, judgedFilms }) {
  if (!film.tones) return null;
  const getDistance = ({ tones }) =>
    TONES.reduce((sum, tone) => sum + Math.abs(tones[tone] - film.tones[tone]), 0);
  const [closest] = judgedFilms
    .filter(({ isLoved }) => isLoved)
    .map((judged) => judged.film)
    .filter((other) => other.tones && other.genres[0] === film.genres[0])
    .filter((other) => getDistance(other) <= MAX_TONE_DISTANCE)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return closest ? `In the vein of ${closest.title}, which you loved` : null;
}

function citeDirectorsHit({ film, tasteIndex, swiper }) {
  if (film.fame >= MIN_WELL_KNOWN_FAME) return null;
  const [hit] = tasteIndex.films
    .filter((other) => other.fame >= MIN_WELL_KNOWN_FAME && other.acclaim >= MIN_WELL_LIKED_ACCLAIM)
    .filter((other) => other.directors.includes(film.directors[0]))
    .filter((other) => swiper.films.get(other.id)?.verdict !== 'hate')
    .sort((a, b) => b.acclaim - a.acclaim);
  return hit ? `From the director of ${hit.title}` : null;
}

// The most personal first.
const REASON_FINDERS = [
  citeOwnSwipe,
  citePreviousFilm,
  citeDirector,
  citeLead,
  citeSimilarFilm,
  citeDirectorsHit,
];

/** Returns text to show to `swiper`. */
export function findReason(tasteIndex, swiper, film) {
  const judgedFilms = listJudgedFilms(tasteIndex, swiper).filter(
    (judged) => judged.film.id !== film.id,
  );
  const facts = { tasteIndex, swiper, film, judgedFilms, state: swiper.films.get(film.id) };
  for (const findText of REASON_FINDERS) {
    const reason = findText(facts);
    if (reason) return reason;
  }
  return describeFilm(film);
}
