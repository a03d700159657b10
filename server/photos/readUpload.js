import { promisify } from 'node:util';
import multer from 'multer';
import { AppError } from '../../rules/errors.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '../../rules/photos.js';

const FIELD_NAME = 'photo';
const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const MALFORMED_MESSAGE = `Expected a multipart form with one file in the field "${FIELD_NAME}".`;

const parseForm = promisify(multer({ limits: FORM_LIMITS }).single(FIELD_NAME));

/** Returns the bytes of the file in a multipart request. */
export async function readUpload(request, response) {
  try {
    await parseForm(request, response);
  } catch (error) {
    if (error.code !== 'LIMIT_FILE_SIZE') throw new AppError('invalid_input', MALFORMED_MESSAGE);
    throw new AppError('too_large', `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`);
  }
  if (!request.file) throw new AppError('invalid_input', MALFORMED_MESSAGE);
  return request.file.buffer;
}
