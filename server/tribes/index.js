export function createTribesFeature() {
  return {};
}
