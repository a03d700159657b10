import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { fetchFilm, searchFilms } from '../../api/films';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { getFilmKey } from '../../services/filmCache';
import { applyEntriesToFilm } from '../../utils/queuedSwipes';

/**
 * A Film with its counts and the user's state of it, unsent changes included. Until it has loaded,
 * it may lack them. With `waitsForQueue`, it loads only once its changes are sent, which saves the
 * second request that a pending change causes.
 */
export function useFilm(filmId, { waitsForQueue = false } = {}) {
  const api = useApi();
  const entries = useStore(
    useSwipeQueue().store,
    useShallow((queue) => queue.entries.filter((entry) => entry.filmId === filmId)),
  );
  const { data, error, isError, refetch } = useQuery({
    queryKey: getFilmKey(filmId),
    queryFn: () => fetchFilm(api, filmId),
    enabled: !waitsForQueue || entries.length === 0,
  });
  const film = data ?? entries[0]?.film;
  return { data: film && applyEntriesToFilm(film, entries), error, isError, refetch };
}

/**
 * Returns a function that opens Film detail at once, on what the caller knows of the film. With
 * `sessionId`, the verdict buttons there vote in that session.
 */
export function useOpenFilm({ sessionId } = {}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openFilm(film) {
    const queryKey = getFilmKey(film.id);
    queryClient.setQueryData(queryKey, (detail) => ({ ...film, ...detail }), { updatedAt: 0 });
    navigation.navigate('Film', { filmId: film.id, ...(sessionId && { sessionId }) });
  };
}

export function useFilmSearch(title) {
  const api = useApi();
  return useQuery({
    queryKey: ['filmSearch', title],
    queryFn: () => searchFilms(api, title),
    enabled: title !== '',
    placeholderData: keepPreviousData,
  });
}
