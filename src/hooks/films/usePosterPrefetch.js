import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../utils/resolveUrl';
import { useIsOnline } from '../useIsOnline';

/** Puts the posters of `films` in the device's cache, where they are also found offline. */
export function usePosterPrefetch(films) {
  const { serverUrl } = useServices();
  const isOnline = useIsOnline();
  const requestedUrls = useRef(new Set());

  useEffect(() => {
    if (!isOnline) return;
    for (const { posterUrl } of films) {
      if (requestedUrls.current.has(posterUrl)) continue;
      requestedUrls.current.add(posterUrl);
      Image.prefetch(resolveUrl(serverUrl, posterUrl), 'disk');
    }
  }, [films, isOnline, serverUrl]);
}
