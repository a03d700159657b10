export function createCouplesFeature() {
  return {};
}
