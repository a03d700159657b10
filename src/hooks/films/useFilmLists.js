import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { fetchFilmCounts, fetchFilmList } from '../../api/films';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { FILM_COUNTS_KEY, getFilmListKey, keepFirstPage } from '../../services/filmCache';
import { applyEntriesToCounts, applyEntriesToPages } from '../../utils/queuedSwipes';
import { buildPagedOptions } from '../usePagedQuery';

const NO_ENTRIES = [];
const NO_PAGES = [{ items: [] }];

function buildListOptions(api, listName) {
  return buildPagedOptions({
    queryKey: getFilmListKey(listName),
    fetchPage: (cursor) => fetchFilmList(api, listName, cursor),
    gcTime: Infinity,
    // A refetch loads every page again, and this device's changes reach the cache without one.
    staleTime: (query) => (query.state.data?.pages.length > 1 ? Infinity : 0),
  });
}

function buildCountOptions(api, queue) {
  return {
    queryKey: FILM_COUNTS_KEY,
    // Queued entries are added to the counts, so the server's must not include any of them.
    queryFn: () => queue.flush().then(() => fetchFilmCounts(api)),
    gcTime: Infinity,
    staleTime: 0,
  };
}

/** A covered screen gets no entries, so that it does not render at every swipe of the feed. */
function useVisibleEntries() {
  const isFocused = useIsFocused();
  return useStore(useSwipeQueue().store, (state) => (isFocused ? state.entries : NO_ENTRIES));
}

/** The paged query of one of the user's lists, with their unsent changes. */
export function useFilmList(listName) {
  const queryClient = useQueryClient();
  const entries = useVisibleEntries();
  const query = useInfiniteQuery({
    ...buildListOptions(useApi(), listName),
    subscribed: useIsFocused(),
  });

  const pages = query.data?.pages;
  const data = useMemo(() => {
    const films = applyEntriesToPages(pages ?? NO_PAGES, listName, entries).flatMap(
      (page) => page.items,
    );
    // A film that a change put on the first page can also arrive on a later one.
    const items = [...new Map(films.map((film) => [film.id, film])).values()];
    return pages || items.length > 0 ? { items } : undefined;
  }, [pages, listName, entries]);

  useEffect(
    () => () => {
      queryClient.setQueryData(getFilmListKey(listName), (list) => list && keepFirstPage(list));
    },
    [queryClient, listName],
  );

  return { ...query, data };
}

/** The length of each list by name, with unsent changes. Undefined until it is known. */
export function useFilmCounts() {
  const entries = useVisibleEntries();
  const { data: counts } = useQuery({
    ...buildCountOptions(useApi(), useSwipeQueue()),
    subscribed: useIsFocused(),
  });
  return counts && applyEntriesToCounts(counts, entries);
}

/** Loads the watchlist and the counts once `isEnabled`, so that Profile can also open offline. */
export function useFilmListPrefetch(isEnabled) {
  const api = useApi();
  const queue = useSwipeQueue();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return;
    queryClient.prefetchInfiniteQuery(buildListOptions(api, 'watchlist'));
    queryClient.prefetchQuery(buildCountOptions(api, queue));
  }, [isEnabled, api, queue, queryClient]);
}
