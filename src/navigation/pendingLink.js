import { clearInitialURL, getLinkingURL, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { SIGN_IN_RETURN_URLS } from '../../rules/accounts.js';
import { parseJoinLink } from '../../rules/codes.js';
import { readStoredValue, writeStoredValue } from '../services/storage';

const STORAGE_KEY = 'pendingLink';

export function storePendingLink(url) {
  writeStoredValue(STORAGE_KEY, url);
}

/** Stores a link that arrives before sign-in, because the phone may end the app meanwhile. */
export function usePendingLink({ isBlocked }) {
  const url = useLinkingURL();
  useEffect(() => {
    // Android also delivers the result of a social sign-in as a link.
    const isDestination = url && !url.startsWith(SIGN_IN_RETURN_URLS.native);
    if (isBlocked && isDestination) storePendingLink(url);
    // The navigator has handled the link, which must not open again for the next account.
    if (!isBlocked && !parseJoinLink(url ?? '')) clearInitialURL();
  }, [isBlocked, url]);
}

/**
 * Clears a join link once `joinRequest` has settled. If the token was refused, as a purged guest's
 * is, the link stays for the signed-out screens.
 */
export function clearJoinLinkAfter(joinRequest) {
  joinRequest.then(clearInitialURL, (error) => {
    if (error.code !== 'unauthorized') clearInitialURL();
  });
}

/** Returns the link on which the navigator opens. In a browser it reads the address bar instead. */
export async function takeInitialLink() {
  // Read before the first await, after which usePendingLink has cleared it.
  const launchUrl = getLinkingURL();
  const pendingLink = await readStoredValue(STORAGE_KEY);
  await writeStoredValue(STORAGE_KEY, null);
  return pendingLink ?? launchUrl;
}
