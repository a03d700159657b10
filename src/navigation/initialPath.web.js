/** Sets the page on which the next account opens. In a browser, that is the current address. */
export function setInitialPath(path) {
  window.history.replaceState(null, '', path);
}
