export function createPostersFeature() {
  return {};
}
