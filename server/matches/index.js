export function createMatchesFeature() {
  return {};
}
