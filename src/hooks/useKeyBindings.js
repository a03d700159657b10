/** Phones have no key events; see useKeyBindings.web.js. */
export function useKeyBindings() {}
