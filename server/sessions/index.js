export function createSessionsFeature() {
  return {};
}
