const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Returns a member's "@handle" or a guest's name. A closed account has neither. */
export function formatUserName({ handle, name, isGuest }) {
  if (handle) return `@${handle}`;
  return name ?? (isGuest ? 'Former guest' : 'Former member');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatPercent(percent) {
  return percent === null ? '–' : `${Math.round(percent)}%`;
}

export function formatRuntime(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours}h`, minutes && `${minutes}m`].filter(Boolean).join(' ');
}

export function formatDate(instant) {
  return new Date(instant).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

/** Formats a day and month, with the year unless it is this one. `options` are Intl's. */
export function formatShortDate(instant, options) {
  const date = new Date(instant);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year, ...options });
}

export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString(undefined, { timeStyle: 'short' });
}

/** Returns those of year, genres, running time, age certificate and language that the film has. */
export function listFilmFacts(film, { genreCount = 1 } = {}) {
  const genres = film.genres.slice(0, genreCount);
  const runtime = film.runtime && formatRuntime(film.runtime);
  return [String(film.year), ...genres, runtime, film.rating, film.language].filter(Boolean);
}

/** Joins `facts` into a line that wraps only between them, never inside "2h 5m" or "PG-13". */
export function joinFacts(facts) {
  return facts
    .map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', `-${WORD_JOINER}`))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Names the two leads of a card, or returns '' for a film without `cast`. */
export function formatLeads({ cast = [] }) {
  return cast.slice(0, 2).join(', ');
}

/** What a screen reader says for a film's card. */
export function describeFilm(film) {
  const facts = listFilmFacts(film, { genreCount: Infinity }).join(', ');
  const leads = formatLeads(film);
  return `${film.title}. ${facts}. ${leads && `With ${leads}. `}${film.synopsis}`;
}
