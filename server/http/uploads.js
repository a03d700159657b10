import { promisify } from 'node:util';
import multer from 'multer';
import { AppError } from '../../rules/errors.js';

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

/**
 * Returns `readUpload(request, response)`, which resolves to the `{ name, bytes }` of the file in
 * the field `fieldName` of a multipart request. A file over `maxBytes` gets `tooLargeMessage`.
 */
export function createUploadReader({ fieldName, maxBytes, tooLargeMessage }) {
  const options = { limits: { ...FORM_LIMITS, fileSize: maxBytes }, defParamCharset: 'utf8' };
  const parseForm = promisify(multer(options).single(fieldName));
  const malformedMessage = `Expected a multipart form with one file in the field "${fieldName}".`;

  return async function readUpload(request, response) {
    try {
      await parseForm(request, response);
    } catch (error) {
      if (error.code === 'LIMIT_FILE_SIZE') throw new AppError('too_large', tooLargeMessage);
      throw new AppError('invalid_input', malformedMessage);
    }
    if (!request.file) throw new AppError('invalid_input', malformedMessage);
    return { name: request.file.originalname, bytes: request.file.buffer };
  };
}
