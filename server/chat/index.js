export function createChatFeature() {
  return {};
}
