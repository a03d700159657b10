import { getInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { readStoredValue, writeStoredValue } from '../services/storage';

const STORAGE_KEY = 'pendingLink';

/** Stores a link that arrives before sign-in, because the phone may end the app meanwhile. */
export function usePendingLink({ isBlocked }) {
  const url = useLinkingURL();
  useEffect(() => {
    if (isBlocked && url) writeStoredValue(STORAGE_KEY, url);
  }, [isBlocked, url]);
}

/** Returns the link on which the navigator opens. In a browser it reads the address bar instead. */
export async function takeInitialLink() {
  const pendingLink = await readStoredValue(STORAGE_KEY);
  await writeStoredValue(STORAGE_KEY, null);
  return pendingLink ?? getInitialURL();
}
