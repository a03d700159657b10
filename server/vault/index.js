export function createVaultFeature() {
  return {};
}
