/** Calls `onChange` when another tab writes `key`. Returns the unsubscriber. */
export function subscribeToStorageKey(key, onChange) {
  const handleEvent = (event) => event.key === key && onChange();
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
