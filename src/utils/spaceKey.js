/** Phones have no key events; see spaceKey.web.js. */
export function getSpaceKeyProps() {
  return {};
}
