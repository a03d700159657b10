/** Keeps the next account from opening on the page where the last one signed out. */
export function resetLocation() {
  window.history.replaceState(null, '', '/');
}
