export function createFeedFeature() {
  return {};
}
