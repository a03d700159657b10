import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchWatchlist, markFilmWatched, removeFromWatchlist } from '../../api/films';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { usePagedQuery } from '../usePagedQuery';

export function useWatchlist() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['watchlist'],
    fetchPage: (cursor) => fetchWatchlist(api, cursor),
  });
}

function useWatchlistRemoval(sendRequest, onRemoved) {
  const api = useApi();
  const queue = useSwipeQueue();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(filmId) {
      // A save that is still queued would put the film back.
      await queue.flush();
      await sendRequest(api, filmId);
    },
    async onSuccess(_data, filmId) {
      onRemoved?.();
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: ['watchlist'] }),
        queryClient.invalidateQueries({ queryKey: ['films', filmId] }),
      ]);
    },
  });
}

export function useRemoveFromWatchlist({ onRemoved } = {}) {
  return useWatchlistRemoval(removeFromWatchlist, onRemoved);
}

export function useMarkFilmWatched() {
  return useWatchlistRemoval(markFilmWatched);
}
