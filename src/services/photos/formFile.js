/** Returns the JPEG at `uri` as a value for FormData. React Native reads the file as it sends. */
export async function createFormFile(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
