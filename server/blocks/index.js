export function createBlocksFeature() {
  return {};
}
