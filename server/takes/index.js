export function createTakesFeature() {
  return {};
}
