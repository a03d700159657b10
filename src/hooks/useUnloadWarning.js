/** A phone has no page to reload; see useUnloadWarning.web.js. */
export function useUnloadWarning() {}
