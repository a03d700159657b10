import { getDocumentAsync } from 'expo-document-picker';
import { AppError } from '../../rules/errors.js';
import { EXPORT_TOO_LARGE_MESSAGE, MAX_EXPORT_BYTES } from '../../rules/historyImport.js';

// Android's file providers disagree on a CSV's type, and IMDb's file may have no extension, so any
// filter would grey out some valid exports.
const PICKER_OPTIONS = { type: '*/*', base64: false };

/** Opens the system's file picker. Resolves to a value for FormData, or to null if cancelled. */
export async function chooseExportFile() {
  const { assets } = await getDocumentAsync(PICKER_OPTIONS).catch(() => {
    throw new AppError('invalid_input', 'Couldn’t open that file. Save it to this device first.');
  });
  if (!assets?.length) return null;

  const [{ file, uri, name, size }] = assets;
  if (size > MAX_EXPORT_BYTES) throw new AppError('too_large', EXPORT_TOO_LARGE_MESSAGE);
  // Only a browser gives a File. Android refuses to upload a `uri` without a type.
  return file ?? { uri, name, type: 'application/octet-stream' };
}
