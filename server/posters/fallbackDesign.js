import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

// `tone` is close to `background`; `highlight` and `foreground` contrast with it.
const PALETTES = {
  bright: [
    { background: '#f6c91f', tone: '#efa81a', highlight: '#b8261f', foreground: '#22160a' },
    { background: '#1668b8', tone: '#2c7fcd', highlight: '#ffcf4a', foreground: '#fff8e8' },
    { background: '#bfe8dc', tone: '#98d5c4', highlight: '#c93f4b', foreground: '#12372f' },
    { background: '#c22a62', tone: '#d5467a', highlight: '#ffd98a', foreground: '#fff6ec' },
  ],
  dark: [
    { background: '#120d10', tone: '#4d1218', highlight: '#d12f2f', foreground: '#f3e7d8' },
    { background: '#0e1a24', tone: '#24465c', highlight: '#e2a63b', foreground: '#e8f0f2' },
    { background: '#0d1d15', tone: '#1d4c31', highlight: '#5fae6b', foreground: '#dcf5cf' },
    { background: '#7d1414', tone: '#9b261c', highlight: '#eeb65a', foreground: '#fdebcf' },
  ],
  earthy: [
    { background: '#efb866', tone: '#dd9a45', highlight: '#96391a', foreground: '#2c1509' },
    { background: '#dfdcc4', tone: '#b1b68f', highlight: '#4f6137', foreground: '#1d2416' },
    { background: '#33231a', tone: '#62402a', highlight: '#d98a3a', foreground: '#f6e4c2' },
  ],
  night: [
    { background: '#1d1350', tone: '#443094', highlight: '#e9718f', foreground: '#ffdf80' },
    { background: '#081c33', tone: '#17496f', highlight: '#36b3c9', foreground: '#e6f7ff' },
    { background: '#0b3335', tone: '#1b5f5c', highlight: '#e8b04a', foreground: '#f3f1da' },
  ],
  soft: [
    { background: '#f5ece0', tone: '#e5cdb2', highlight: '#bb2a3d', foreground: '#2a1a1c' },
    { background: '#f4b9a4', tone: '#e99c88', highlight: '#1f4468', foreground: '#231a30' },
    { background: '#d3e6ee', tone: '#a9cbdb', highlight: '#2f6a8a', foreground: '#16262f' },
    { background: '#3d1f3a', tone: '#69355d', highlight: '#e58c93', foreground: '#fbe6dc' },
  ],
};

const GENRE_STYLES = {
  Action: { mood: 'dark', font: 'anton', motifs: ['punch-blast', 'crossed-pistols', 'dynamite'] },
  Adventure: { mood: 'earthy', font: 'anton', motifs: ['treasure-map', 'compass', 'mountains'] },
  Animation: { mood: 'bright', font: 'playfair', motifs: ['palette', 'balloons', 'kite'] },
  Comedy: { mood: 'bright', font: 'anton', motifs: ['banana-peel', 'jester-hat', 'party-popper'] },
  Crime: { mood: 'dark', font: 'anton', motifs: ['handcuffs', 'revolver', 'fedora'] },
  Documentary: { mood: 'soft', font: 'josefin', motifs: ['video-camera', 'microphone'] },
  Drama: { mood: 'soft', font: 'playfair', motifs: ['drama-masks', 'park-bench', 'candle-light'] },
  Family: { mood: 'bright', font: 'playfair', motifs: ['family-house', 'carousel', 'kite'] },
  Fantasy: { mood: 'night', font: 'playfair', motifs: ['castle', 'fairy-wand', 'dragon-head'] },
  History: { mood: 'earthy', font: 'playfair', motifs: ['quill-ink', 'greek-temple', 'hourglass'] },
  Horror: { mood: 'dark', font: 'playfair', motifs: ['ghost', 'spooky-house', 'raven'] },
  Musical: { mood: 'night', font: 'josefin', motifs: ['musical-notes', 'grand-piano', 'guitar'] },
  Mystery: { mood: 'night', font: 'playfair', motifs: ['magnifying-glass', 'finger-print', 'key'] },
  Romance: { mood: 'soft', font: 'playfair', motifs: ['rose', 'love-letter', 'hearts'] },
  'Sci-Fi': { mood: 'night', font: 'josefin', motifs: ['ufo', 'ringed-planet', 'rocket'] },
  Sport: { mood: 'bright', font: 'anton', motifs: ['trophy-cup', 'whistle', 'laurels'] },
  Thriller: { mood: 'dark', font: 'josefin', motifs: ['time-bomb', 'crosshair', 'spy'] },
  War: { mood: 'earthy', font: 'anton', motifs: ['tank', 'brodie-helmet', 'barbed-wire'] },
  Western: { mood: 'earthy', font: 'playfair', motifs: ['western-hat', 'cactus', 'cowboy-boot'] },
};

const DEFAULT_STYLE = {
  mood: 'night',
  font: 'josefin',
  motifs: ['clapperboard', 'film-spool', 'film-projector', 'popcorn'],
};

const ACCENT_BY_LAYOUT = {
  disc: 'highlight',
  waves: 'highlight',
  rays: 'tone',
  rings: 'tone',
  spotlight: 'tone',
  shadow: 'tone',
};

/**
 * Derives a design from the first known genre. A hash of `title` and `year` picks the variant, so
 * the same film always gets the same poster.
 * @returns {import('./renderPoster.js').PosterDesign}
 */
export function createFallbackDesign({ title, year, genres }) {
  const knownGenre = genres.find((genre) => Object.hasOwn(GENRE_STYLES, genre));
  const { mood, font, motifs } = GENRE_STYLES[knownGenre] ?? DEFAULT_STYLE;
  const hash = createHash('sha256').update(`${title} ${year}`).digest();
  const pickOption = (options, byteIndex) => options[hash[byteIndex] % options.length];
  const palette = pickOption(PALETTES[mood], 0);
  const layout = pickOption(Object.keys(ACCENT_BY_LAYOUT), 1);
  return {
    motif: pickOption(motifs, 2),
    layout,
    font,
    background: palette.background,
    accent: palette[ACCENT_BY_LAYOUT[layout]],
    foreground: palette.foreground,
  };
}

/** Returns whether `film.poster` is derived from its genre, and not chosen for the film. */
export function hasFallbackDesign(film) {
  return isDeepStrictEqual(film.poster, createFallbackDesign(film));
}
