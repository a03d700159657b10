import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { FILMS_PER_AD, isAdAfter, shouldShowAds } from '../../../rules/ads.js';
import { fetchActivity } from '../../api/account';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { shareText } from '../../utils/shareText';
import { useProducts } from '../useBilling';
import { usePublicUrl } from '../useConfig';
import { useStoredState } from '../useStoredState';

// The activity is reloaded this many film cards before each ad.
const RELOAD_DISTANCE = 5;

/** The user's current Audience; see rules/ads.js. */
function useAudience(isEnabled, swipedFilmCount) {
  const { api } = useAccount();
  const { data: products } = useProducts();
  const { data: activity, refetch } = useQuery({
    queryKey: ['activity'],
    queryFn: () => fetchActivity(api),
    enabled: useIsFocused() && isEnabled,
    staleTime: 0,
  });

  const shouldReload = isEnabled && isAdAfter(swipedFilmCount + RELOAD_DISTANCE);
  useEffect(() => {
    if (shouldReload) refetch({ cancelRefetch: false });
  }, [shouldReload, refetch]);

  // Saving is the one feature that can be tried between that reload and the ad.
  const hasJustSaved = useStore(useSwipeRecorder().store, ({ history }) =>
    history.some((change) => change.action === 'save'),
  );

  return useMemo(
    () => ({
      productIds: products?.map((product) => product.id) ?? [],
      activity: activity && { ...activity, hasSavedFilm: activity.hasSavedFilm || hasJustSaved },
    }),
    [products, activity, hasJustSaved],
  );
}

/**
 * `getAd(filmCount)` returns the Ad that follows that many film cards, and is null for a user who
 * sees none. An ad keeps the audience with which it reached the top, also through a restart.
 */
export function useAds(swipedFilmCount) {
  const { user } = useAccount();
  const { adSlot } = useServices();
  const hasAds = shouldShowAds(user);
  const audience = useAudience(hasAds, swipedFilmCount);
  const [shownAd, setShownAd] = useStoredState(`shownAd:${user.id}`, null);
  const isLoading = shownAd === undefined;

  const isNewAdOnTop = isAdAfter(swipedFilmCount) && shownAd?.filmCount !== swipedFilmCount;
  if (hasAds && !isLoading && isNewAdOnTop) setShownAd({ filmCount: swipedFilmCount, audience });

  const getAd = useCallback(
    (filmCount) => {
      const adAudience = filmCount === shownAd?.filmCount ? shownAd.audience : audience;
      return adSlot.getAd(adAudience, filmCount / FILMS_PER_AD - 1);
    },
    [adSlot, audience, shownAd],
  );

  return { getAd: hasAds ? getAd : null, isLoading };
}

/** Returns a function that carries out an Ad's action. */
export function useOpenAd() {
  const navigation = useNavigation();
  const publicUrl = usePublicUrl();
  return function openAd({ action: { screen, params, shareMessage } }) {
    if (screen) navigation.navigate(screen, params);
    else shareText(`${shareMessage} ${publicUrl}`);
  };
}
