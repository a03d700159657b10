import sharp from 'sharp';

/** Returns a sharp pipeline of a picture in one colour. */
export function createPicture({ width = 64, height = 48, background = '#5fb3a3' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Uploads `file`, by default a small JPEG, and returns its URL. */
export async function uploadPhoto(client, file) {
  const bytes = file ?? (await createPicture().jpeg().toBuffer());
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const { url } = await client.post('/uploads', form);
  return url;
}

export async function fetchPhotoStatus(server, url) {
  const response = await fetch(`${server.url}${url}`, { method: 'HEAD' });
  return response.status;
}
