import { useMutation } from '@tanstack/react-query';
import {
  cancelParty,
  createTribe,
  declineTribeInvitation,
  inviteToTribe,
  joinTribe,
  leaveTribe,
  removeMember,
  scheduleParty,
  sendRsvp,
} from '../../api/tribes';
import { useApi } from '../../context/AccountContext';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useRefreshTribes } from './useTribes';

/** The mutation stays pending until the screens show its result. Its caller shows the error. */
function useTribeMutation(sendRequest, { onSuccess, scope } = {}) {
  const api = useApi();
  const refreshTribes = useRefreshTribes();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    scope,
    onSuccess() {
      onSuccess?.();
      return refreshTribes();
    },
    meta: { showsErrorInline: true },
  });
}

export const useCreateTribe = () => useTribeMutation(useIdempotentRequest(createTribe));

export const useJoinTribe = () => useTribeMutation(joinTribe);

export const useLeaveTribe = ({ onLeft }) => useTribeMutation(leaveTribe, { onSuccess: onLeft });

export const useInviteToTribe = ({ onInvited }) =>
  useTribeMutation(inviteToTribe, { onSuccess: onInvited });

export const useDeclineTribeInvitation = ({ onDeclined } = {}) =>
  useTribeMutation(declineTribeInvitation, { onSuccess: onDeclined });

export const useRemoveMember = () => useTribeMutation(removeMember);

export const useScheduleParty = ({ onScheduled }) =>
  useTribeMutation(useIdempotentRequest(scheduleParty), { onSuccess: onScheduled });

export const useCancelParty = () => useTribeMutation(cancelParty);

// Mutations of one scope run in order, so the last answer wins.
export const useSendRsvp = () => useTribeMutation(sendRsvp, { scope: { id: 'rsvp' } });
