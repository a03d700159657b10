import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { cancelViewing, createViewing, fetchSharedFilms, fetchViewings } from '../../api/viewings';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { useOutcomeQueue } from '../../context/ViewingContext';
import { getRecoveryInterval } from '../../services/queryClient';
import { OPEN_VIEWINGS_KEY, VIEWINGS_KEY } from '../../services/viewingAnswers';
import { usePagedQuery } from '../usePagedQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

/** The viewings that are running or wait for the user's answer, the latest first. */
export function useOpenViewings() {
  const api = useApi();
  const entries = useStore(useOutcomeQueue().store, (queue) => queue.entries);
  const { data } = useQuery({
    queryKey: OPEN_VIEWINGS_KEY,
    queryFn: () => fetchViewings(api),
    // The server's clock decides `hasEnded`.
    refetchOnWindowFocus: 'always',
  });
  const getOutcome = (viewing) =>
    (entries.find(({ viewingId }) => viewingId === viewing.id) ?? viewing).outcome;
  return data?.items.filter((viewing) => !getOutcome(viewing)) ?? [];
}

/** The latest viewing, until its running time has passed. `companionId` narrows the choice. */
export function useTonightsViewing(companionId) {
  return useOpenViewings().find(
    ({ hasEnded, companions }) =>
      !hasEnded && (!companionId || companions.some(({ id }) => id === companionId)),
  );
}

/** Returns a function that refetches all of this file's queries, and resolves to the open viewings. */
export function useRefreshViewings() {
  const queryClient = useQueryClient();
  return async function refreshViewings() {
    await queryClient.invalidateQueries({ queryKey: VIEWINGS_KEY });
    return queryClient.getQueryData(OPEN_VIEWINGS_KEY)?.items ?? [];
  };
}

/** The films that the user and `companionIds` share. `listName` is 'wanted' or 'watched'. */
export function useSharedFilms(listName, companionIds) {
  const api = useApi();
  const swipeQueue = useSwipeQueue();
  const query = usePagedQuery({
    queryKey: [...VIEWINGS_KEY, listName, companionIds],
    async fetchPage(cursor) {
      await swipeQueue.flushInBackground();
      return fetchSharedFilms(api, listName, companionIds, cursor);
    },
    refetchInterval: getRecoveryInterval,
  });
  useRefetchOnFocus(query);
  return query;
}

/** Stays pending until the lists show the change. `onChanged` also runs if the caller has unmounted. */
function useViewingMutation(sendRequest, onChanged) {
  const api = useApi();
  const refreshViewings = useRefreshViewings();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: onChanged,
    onSettled: refreshViewings,
  });
}

export const useCreateViewing = (onCreated) => useViewingMutation(createViewing, onCreated);
export const useCancelViewing = () => useViewingMutation(cancelViewing);
