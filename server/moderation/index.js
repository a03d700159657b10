export function createModerationFeature() {
  return {};
}
