import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createLinkCode,
  fetchCouple,
  fetchCoupleWatchlists,
  linkPartner,
  unlinkPartner,
} from '../../api/couples';
import { useApi } from '../../context/AccountContext';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

function useCoupleQuery(name, sendRequest) {
  const api = useApi();
  const query = useQuery({ queryKey: ['couple', name], queryFn: () => sendRequest(api) });
  useRefetchOnFocus(query);
  return query;
}

// A link also changes the user's plan, and with it the feed's ads and the contacts.
function useCoupleMutation(sendRequest, { showsErrorInline = true } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () => queryClient.invalidateQueries(),
    meta: { showsErrorInline },
  });
}

export const useCouple = () => useCoupleQuery('link', fetchCouple);
export const useCoupleWatchlists = () => useCoupleQuery('watchlists', fetchCoupleWatchlists);
export const useCreateLinkCode = () => useCoupleMutation(createLinkCode);
export const useLinkPartner = () => useCoupleMutation(linkPartner);
export const useUnlinkPartner = () => useCoupleMutation(unlinkPartner, { showsErrorInline: false });
