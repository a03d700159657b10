export function createTasteFeature() {
  return {};
}
