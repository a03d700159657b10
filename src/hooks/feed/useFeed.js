import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../rules/time.js';
import { useAccount } from '../../context/AccountContext';
import { useSwipeQueue, useSwipeRecorder } from '../../context/SwipeQueueContext';
import { createFeedDeck, PREFETCH_COUNT } from '../../services/feedDeck';
import { subscribeToResume } from '../../services/queryClient';
import { buildFeedCards, findTopIndex } from '../../utils/feedCards';
import { useFilmListPrefetch } from '../films/useFilmLists';
import { usePosterPrefetch } from '../films/usePosterPrefetch';
import { useAds } from './useAds';

const RETRY_INTERVAL_MS = 4 * SECOND_MS;

function useFeedDeck() {
  const { api, user } = useAccount();
  const queue = useSwipeQueue();
  const recorder = useSwipeRecorder();
  const [deck] = useState(() => createFeedDeck({ api, queue, recorder, userId: user.id }));

  useFocusEffect(
    useCallback(() => {
      deck.synchronize();
      return subscribeToResume(deck.synchronize);
    }, [deck]),
  );

  // An empty feed recovers by itself from an outage that no network event announces.
  const isEmpty = useStore(deck.store, ({ films, position }) => position >= films.length);
  useFocusEffect(
    useCallback(() => {
      if (!isEmpty) return undefined;
      const timer = setInterval(deck.synchronize, RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [deck, isEmpty]),
  );

  return deck;
}

export function useFeed() {
  const deck = useFeedDeck();
  const state = useStore(deck.store);
  const { films, position, earlierFilmCount, dismissedAdFilmCount } = state;
  const recorder = useSwipeRecorder();
  const lastSwipe = useStore(recorder.store, ({ history }) => history.at(-1));
  const swipedFilmCount = earlierFilmCount + position;
  const { getAd, isLoading: isLoadingAds } = useAds(swipedFilmCount);

  const cards = useMemo(
    () => (isLoadingAds ? [] : buildFeedCards({ films, earlierFilmCount, getAd })),
    [films, earlierFilmCount, getAd, isLoadingAds],
  );
  usePosterPrefetch(films.slice(position, position + PREFETCH_COUNT + 1));
  useFilmListPrefetch(films.length > 0);

  return {
    cards,
    topIndex: findTopIndex(cards, { swipedFilmCount, dismissedAdFilmCount }),
    /** Changes whenever cards are removed, which the stack needs a remount for. */
    stackKey: `${state.generation} ${Boolean(getAd)}`,
    isFirstCard: swipedFilmCount === 0,
    lastSwipe,
    error: state.error,
    swipe: (card, action) =>
      card.ad ? deck.dismissAd(card.filmCount) : deck.swipeFilm(card.film, action),
    undo: recorder.undoLastChange,
    retry: deck.synchronize,
  };
}
