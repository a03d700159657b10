import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shouldShowAds } from '../../../rules/plans.js';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { createFeedDeck, PREFETCH_COUNT } from '../../services/feedDeck';
import { subscribeToResume } from '../../services/queryClient';
import { buildFeedCards, findTopIndex } from '../../utils/feedCards';
import { usePosterPrefetch } from '../films/usePosterPrefetch';
import { useSwipeRecorder } from '../films/useSwipeRecorder';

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
  return deck;
}

export function useFeed() {
  const deck = useFeedDeck();
  const state = useStore(deck.store);
  const { films, position, earlierFilmCount, dismissedAdFilmCount } = state;
  const { adSlot } = useServices();
  const hasAds = shouldShowAds(useAccount().user);

  const cards = useMemo(
    () => buildFeedCards({ films, earlierFilmCount, adSlot: hasAds ? adSlot : null }),
    [films, earlierFilmCount, adSlot, hasAds],
  );
  const swipedFilmCount = earlierFilmCount + position;
  usePosterPrefetch(films.slice(position, position + PREFETCH_COUNT + 1));

  return {
    cards,
    topIndex: findTopIndex(cards, { swipedFilmCount, dismissedAdFilmCount }),
    /** Changes whenever cards are removed, which the stack needs a remount for. */
    stackKey: `${state.generation} ${hasAds}`,
    isFirstCard: swipedFilmCount === 0,
    lastSwipe: state.history.at(-1),
    error: state.error,
    swipe: (card, action) =>
      card.ad ? deck.dismissAd(card.filmCount) : deck.swipeFilm(card.film, action),
    undo: deck.undo,
    retry: deck.synchronize,
  };
}
