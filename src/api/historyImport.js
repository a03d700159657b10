const IMPORT_TIMEOUT_MS = 120_000;

/** `onProgress` gets the uploaded share of `file`, from 0 to 1. */
export function sendExport(api, file, onProgress) {
  const form = new FormData();
  form.append('file', file);
  return api.postForm('/me/import', form, {
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export const fetchLastImport = (api) => api.get('/me/import');

export const deleteImport = (api, importId) => api.delete(`/me/import/${importId}`);
