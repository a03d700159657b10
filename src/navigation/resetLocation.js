/** A phone has no address bar; see resetLocation.web.js. */
export function resetLocation() {}
