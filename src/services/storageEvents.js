/** Only one instance of the app runs on a phone; see storageEvents.web.js. */
export function subscribeToStorageKey() {
  return () => {};
}
