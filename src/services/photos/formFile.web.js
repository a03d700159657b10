/** Returns the picture at a blob: `uri` as a value for FormData. */
export async function createFormFile(uri) {
  const response = await fetch(uri);
  return response.blob();
}
