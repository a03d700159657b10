import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { fetchFilm, searchFilms } from '../../api/films';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';

/** A Film with `loves`, `hates`, `myVerdict` and `isSaved`. Until it has loaded, it may lack them. */
export function useFilm(filmId) {
  const api = useApi();
  const queue = useSwipeQueue();
  return useQuery({
    queryKey: ['films', filmId],
    async queryFn() {
      // The counts must include the user's own latest swipe.
      if (queue.store.getState().entries.some((entry) => entry.filmId === filmId)) {
        await queue.flush();
      }
      return fetchFilm(api, filmId);
    },
  });
}

/** Returns a function that opens Film detail at once, on what the caller knows of the film. */
export function useOpenFilm() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openFilm(film) {
    const queryKey = ['films', film.id];
    queryClient.setQueryData(queryKey, (detail) => detail ?? film, { updatedAt: 0 });
    navigation.navigate('Film', { filmId: film.id });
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
