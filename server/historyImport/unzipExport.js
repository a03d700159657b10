import { crc32 } from 'node:zlib';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { AppError } from '../../rules/errors.js';

const MAX_UNPACKED_MEGABYTES = 50;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
// Deflate expands data at most 1,032 times, so one chunk overshoots the limit by at most 4 MB.
const CHUNK_BYTES = 4096;

const FILM_FILE_PATTERN = /(?:^|[/\\])(ratings|watched|watchlist|likes[/\\]films)\.csv$/i;
// These directories hold other files with the same names.
const IGNORED_DIRECTORY_PATTERN = /(?:^|[/\\])(?:deleted|orphaned|lists)[/\\]/i;

function isFilmFile({ name }) {
  return FILM_FILE_PATTERN.test(name) && !IGNORED_DIRECTORY_PATTERN.test(name);
}

function assertUnpackedSize(byteCount) {
  if (byteCount <= MAX_UNPACKED_BYTES) return;
  const message = `That zip unpacks to over ${MAX_UNPACKED_MEGABYTES} MB, which is more than we can take.`;
  throw new AppError('too_large', message);
}

/** Reads the zip's central directory, and inflates nothing. */
function listEntries(zipBytes) {
  const entries = [];
  unzipSync(zipBytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function assertUniqueNames(files) {
  if (new Set(files.map(({ name }) => name.toLowerCase())).size < files.length) {
    throw new AppError('invalid_input', 'That zip holds several exports. Bring one at a time.');
  }
}

/** fflate neither verifies nor exposes an entry's CRC-32, so this looks for it in the zip's bytes. */
function assertChecksum(zipBytes, { name, bytes }) {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(bytes));
  if (!Buffer.from(zipBytes).includes(checksum)) throw new Error(`CRC-32 mismatch in ${name}`);
}

/** Counts the bytes as they are inflated, because the declared sizes can be false. */
function inflateFilmFiles(zipBytes) {
  const files = [];
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!isFilmFile(entry)) return;
    const chunks = [];
    files.push({ name: `${FILM_FILE_PATTERN.exec(entry.name)[1]}.csv`, chunks });
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      assertUnpackedSize(byteCount);
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < zipBytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(zipBytes.subarray(start, end), end >= zipBytes.length);
  }
  return files.map(({ name, chunks }) => ({ name, bytes: Buffer.concat(chunks) }));
}

export function isZip(bytes) {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

/** Returns the `{ name, bytes }` of the files about films. No other entry is ever inflated. */
export function unzipExport(zipBytes) {
  try {
    const entries = listEntries(zipBytes);
    assertUnpackedSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));
    const files = inflateFilmFiles(zipBytes);
    assertUniqueNames(files);
    for (const file of files) assertChecksum(zipBytes, file);
    return files;
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = 'That zip is damaged, or locked with a password. Download it again.';
    throw new AppError('invalid_input', message);
  }
}
