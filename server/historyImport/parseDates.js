import { DAY_MS } from '../../rules/time.js';

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3})[a-z]*[- ](?<year>\d{4}|\d\d)(?!\d)/i,
  /^(?<month>[a-z]{3})[a-z]* (?<day>\d\d?),? (?<year>\d{4})(?!\d)/i,
];
const DAY_FIRST_PATTERN = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)(?!\d)/;
// Dates with dots have the day first.
const MONTH_FIRST_PATTERN = /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)(?!\d)/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// A spreadsheet writes a date without a format as the number of days since its epoch.
const SERIAL_PATTERN = /^\d{5}$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Returns the start of the UTC day in milliseconds, or undefined unless `text` is a date. */
function parseDate(text, numericPattern) {
  if (SERIAL_PATTERN.test(text)) return SERIAL_EPOCH_MS + Number(text) * DAY_MS;
  const pattern = [...UNAMBIGUOUS_PATTERNS, numericPattern].find((candidate) =>
    candidate.test(text),
  );
  if (!pattern) return undefined;

  const { year, month, day } = pattern.exec(text).groups;
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.indexOf(month.toLowerCase());
  const time = Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day));
  // Date.UTC carries an overflowing day or month into the next one.
  return time > 0 && new Date(time).getUTCMonth() === monthIndex ? time : undefined;
}

function countDates(times) {
  return times.filter(Boolean).length;
}

/**
 * Parses one column of dates into milliseconds, with undefined for an unknown date. A spreadsheet
 * writes the day or the month first, and only a value such as 1/25/2024 shows which. A column that
 * can be read both ways is unknown as a whole.
 */
export function parseDates(texts) {
  const dayFirstTimes = texts.map((text) => parseDate(text, DAY_FIRST_PATTERN));
  const monthFirstTimes = texts.map((text) => parseDate(text, MONTH_FIRST_PATTERN));
  if (countDates(dayFirstTimes) > countDates(monthFirstTimes)) return dayFirstTimes;
  if (countDates(monthFirstTimes) > countDates(dayFirstTimes)) return monthFirstTimes;

  const isAmbiguous = dayFirstTimes.some((time, index) => time !== monthFirstTimes[index]);
  return isAmbiguous ? texts.map(() => undefined) : dayFirstTimes;
}
