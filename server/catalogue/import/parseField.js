import { TONES } from '../../../rules/films.js';
import { FieldError } from './errors.js';
import { parseAcclaim, parseTone, parseTones } from './labelParsers.js';
import { parseCast, parseGenres, parseLanguage, parseOtherTitles } from './listParsers.js';

const MAX_LENGTHS = {
  id: 100,
  title: 200,
  genres: 300,
  synopsis: 2000,
  posterUrl: 2000,
  rating: 20,
  director: 300,
  otherTitles: 1000,
  follows: 210,
};
const MIN_YEAR = 1870;
const MAX_YEAR = 2100;
const MAX_RUNTIME_MINUTES = 1500;

const NULL_MARKER = /^(?:#?n\/?a|nan|null|none|unknown|\(no genres listed\)|\[\]|\\n|[-–—?]+)$/i;

const YEAR_PATTERNS = [
  /^(\d)[,.'’ ]?(\d{3})(?:[.,]0+)?$/, // 1999, 1999.0, 1,999
  /^\((\d{4})\)$/,
  /^(\d{4})[-/]\d\d?[-/]\d\d?(?:[T ].*)?$/,
  /^\d\d?[-/.]\d\d?[-/.](\d{4})$/,
];

const RUNTIME_PATTERNS = [
  /^(?<minutes>\d+)(?:[.,]00?)? ?(?:m|mins?\.?|minutes?|['’′])?$/i,
  /^(?<hours>\d+) ?(?:h|hrs?\.?|hours?),? ?(?:(?<minutes>[0-5]?\d) ?(?:m|mins?\.?|minutes?)?)?$/i,
  /^(?<hours>0?\d):(?<minutes>[0-5]\d)(?::[0-5]\d)?$/,
  /^PT(?:(?<hours>\d+)H)?(?:(?<minutes>\d+)M)?$/i,
];

const US_CERTIFICATES = new Map([
  ['PG13', 'PG-13'],
  ['NC17', 'NC-17'],
]);
const UNRATED_MARKERS = ['NR', 'NOTRATED', 'UNRATED'];

function findMatch(text, patterns) {
  // NFKC turns full-width digits into ASCII.
  return patterns.map((pattern) => pattern.exec(text.normalize('NFKC'))).find(Boolean);
}

// A spreadsheet that holds ids as numbers writes 101 as 101.0, which would duplicate the film.
function parseId(text) {
  if (/^\d[.,]\d+E\+\d+$/i.test(text)) {
    throw new FieldError('has lost digits to scientific notation; format the column as text');
  }
  return text.replace(/^(\d+)[.,]0+$/, '$1');
}

function parseYear(text) {
  const year = Number(findMatch(text, YEAR_PATTERNS)?.slice(1).join(''));
  if (year >= MIN_YEAR && year <= MAX_YEAR) return year;
  throw new FieldError(`is not a four-digit year from ${MIN_YEAR} to ${MAX_YEAR}`);
}

function parseRuntime(text) {
  const match = findMatch(text, RUNTIME_PATTERNS);
  if (!match) throw new FieldError('is neither whole minutes (124) nor hours and minutes (2h 4m)');
  const { hours = 0, minutes = 0 } = match.groups;
  const runtime = Number(hours) * 60 + Number(minutes);
  if (runtime >= 1 && runtime <= MAX_RUNTIME_MINUTES) return runtime;
  throw new FieldError(`is not from 1 to ${MAX_RUNTIME_MINUTES} minutes`);
}

function parseRating(text) {
  // Whole numbers from 11 to 21 are minimum ages in many countries, and no common review scale.
  const isMinimumAge = /^(?:1[1-9]|2[01])$/.test(text);
  if (/^[\d.,/% ]+$/.test(text) && !isMinimumAge) {
    throw new FieldError('looks like a review score, not an age certificate such as PG-13 or 6+');
  }
  const certificate = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^RATED |\.$/g, '');
  const compactName = certificate.replace(/[\s_\p{Pd}]/gu, '');
  if (UNRATED_MARKERS.includes(compactName)) return undefined;
  return US_CERTIFICATES.get(compactName) ?? certificate;
}

function parsePosterUrl(text) {
  if (/^https?:\/\//i.test(text) && URL.canParse(text)) return text;
  throw new FieldError('is not an http or https URL');
}

const PARSERS = {
  id: parseId,
  year: parseYear,
  runtime: parseRuntime,
  rating: parseRating,
  genres: parseGenres,
  posterUrl: parsePosterUrl,
  otherTitles: parseOtherTitles,
  cast: parseCast,
  language: parseLanguage,
  follows: parseId,
  acclaim: parseAcclaim,
  tones: parseTones,
  ...Object.fromEntries(TONES.map((tone) => [tone, parseTone])),
};

function convertToText(field, value) {
  if (value === undefined || value === null) return '';
  if (field === 'tones' && typeof value === 'object') return JSON.stringify(value);
  if (Array.isArray(value)) {
    const texts = value.map((item) => convertToText(field, item)).filter(Boolean);
    return texts.join(field === 'otherTitles' ? '|' : ', ');
  }
  if (typeof value !== 'string' && typeof value !== 'number') {
    throw new FieldError('is neither text nor a number');
  }
  // PostgreSQL refuses NUL characters and lone surrogates.
  return String(value)
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the value to store in `field`, or undefined for a blank. Throws a FieldError. */
export function parseField(field, value) {
  const text = convertToText(field, value);
  // "Unknown" and "?" are real titles.
  if (text === '' || (field !== 'title' && NULL_MARKER.test(text))) return undefined;
  if (field in MAX_LENGTHS && text.length > MAX_LENGTHS[field]) {
    throw new FieldError(`is longer than ${MAX_LENGTHS[field]} characters`);
  }
  const parsedValue = field in PARSERS ? PARSERS[field](text) : text;
  return parsedValue?.length === 0 ? undefined : parsedValue;
}
