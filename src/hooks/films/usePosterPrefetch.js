import { Image } from 'expo-image';
import PQueue from 'p-queue';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../utils/resolveUrl';
import { useIsOnline } from '../useIsOnline';

// More downloads would share a slow connection with the top card's poster, and delay it.
const CONCURRENCY = 2;

/** Puts the posters of `films` in the device's cache, in order. They are found there offline too. */
export function usePosterPrefetch(films) {
  const { serverUrl } = useServices();
  const isOnline = useIsOnline();
  const [queue] = useState(() => new PQueue({ concurrency: CONCURRENCY }));
  const queuedUrls = useRef(new Set());

  useEffect(() => {
    if (isOnline) queue.start();
    else queue.pause();
  }, [queue, isOnline]);

  useEffect(() => {
    for (const { posterUrl } of films) {
      if (queuedUrls.current.has(posterUrl)) continue;
      queuedUrls.current.add(posterUrl);
      queue.add(() => Image.prefetch(resolveUrl(serverUrl, posterUrl), 'disk'));
    }
  }, [queue, films, serverUrl]);
}
