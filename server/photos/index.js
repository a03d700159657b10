export function createPhotosFeature() {
  return {};
}
