import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const listener = (event) => event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, [isEnabled]);
}
