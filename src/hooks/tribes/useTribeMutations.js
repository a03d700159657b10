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
import { useRefreshTribes } from './useTribes';

/** The mutation stays pending until the screens show its result. Its caller shows the error. */
function useTribeMutation(sendRequest, onSuccess) {
  const api = useApi();
  const refreshTribes = useRefreshTribes();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess() {
      onSuccess?.();
      return refreshTribes();
    },
    meta: { showsErrorInline: true },
  });
}

export const useCreateTribe = () => useTribeMutation(createTribe);

export const useJoinTribe = () => useTribeMutation(joinTribe);

export const useLeaveTribe = ({ onLeft }) => useTribeMutation(leaveTribe, onLeft);

export const useInviteToTribe = ({ onInvited }) => useTribeMutation(inviteToTribe, onInvited);

export const useDeclineTribeInvitation = ({ onDeclined } = {}) =>
  useTribeMutation(declineTribeInvitation, onDeclined);

export const useRemoveMember = () => useTribeMutation(removeMember);

export const useScheduleParty = ({ onScheduled }) => useTribeMutation(scheduleParty, onScheduled);

export const useCancelParty = () => useTribeMutation(cancelParty);

export const useSendRsvp = () => useTribeMutation(sendRsvp);
