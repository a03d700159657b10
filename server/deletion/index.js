export function createDeletionFeature() {
  return {};
}
