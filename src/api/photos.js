const UPLOAD_TIMEOUT_MS = 60_000;

export function uploadPhoto(api, file) {
  const form = new FormData();
  form.append('photo', file);
  return api.postForm('/uploads', form, { timeout: UPLOAD_TIMEOUT_MS });
}
