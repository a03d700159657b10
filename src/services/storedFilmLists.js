import { hashKey } from '@tanstack/react-query';
import { FILM_LIST_FILTERS } from '../../rules/filmState.js';
import { SECOND_MS } from '../../rules/time.js';
import { FILM_COUNTS_KEY, getFilmListKey, keepFirstPage } from './filmCache';
import { readStoredValue, writeStoredValue } from './storage';

// Longer than the pause between two quick swipes, so that a run of them is written once.
const WRITE_DELAY_MS = SECOND_MS;
const LIST_KEYS = Object.keys(FILM_LIST_FILTERS).map(getFilmListKey);

function persistQuery(queryClient, userId, queryKey, selectStoredData) {
  const storageKey = [...queryKey, userId].join(':');
  const queryHash = hashKey(queryKey);
  let latestData;
  let writeTimer;

  readStoredValue(storageKey).then((storedData) => {
    if (storedData && !queryClient.getQueryData(queryKey)) {
      queryClient.setQueryData(queryKey, storedData, { updatedAt: 0 });
    }
  });

  const unsubscribe = queryClient.getQueryCache().subscribe(({ query }) => {
    const { data } = query.state;
    if (query.queryHash !== queryHash || !data || data === latestData) return;
    latestData = data;
    clearTimeout(writeTimer);
    writeTimer = setTimeout(
      () => writeStoredValue(storageKey, selectStoredData(data)),
      WRITE_DELAY_MS,
    );
  });

  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}

/** Keeps the counts and each list's first page on the device. Returns a function that stops it. */
export function persistFilmLists(queryClient, userId) {
  const stops = [
    persistQuery(queryClient, userId, FILM_COUNTS_KEY, (counts) => counts),
    ...LIST_KEYS.map((queryKey) => persistQuery(queryClient, userId, queryKey, keepFirstPage)),
  ];
  return () => stops.forEach((stop) => stop());
}
