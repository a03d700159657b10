import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getDeckSetup } from '../../../rules/sessions.js';
import {
  changeDeckSetup,
  continueSession,
  createSession,
  endSession,
  fetchDeckPreview,
  fetchSession,
  inviteToSession,
  joinSession,
  pickFilm,
  removeParticipant,
  repeatSession,
  startSession,
} from '../../api/sessions';
import { useApi } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { mergeSessions } from '../../utils/sessionState';
import { useIdempotentRequest } from '../useIdempotentRequest';

const getSessionKey = (sessionId) => ['session', sessionId];

function useStoreSession() {
  const queryClient = useQueryClient();
  return (session) =>
    queryClient.setQueryData(getSessionKey(session.id), (current) =>
      mergeSessions(current, session),
    );
}

/** A Session, kept current by the events of its room. */
export function useSession(sessionId) {
  const api = useApi();
  const storeSession = useStoreSession();
  const handleEvent = ({ session }) => storeSession(session);
  useRealtimeEvent('sessionChanged', handleEvent);
  useRealtimeEvent('tally', handleEvent);
  useRealtimeEvent('participantDropped', handleEvent);
  useRealtimeEvent('sessionFinished', handleEvent);

  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => fetchSession(api, sessionId),
    structuralSharing: mergeSessions,
  });
}

/** The `{ filmCount, toppedUpCount }` that a lobby's deck would have, or undefined until known. */
export function useDeckPreview(session) {
  const api = useApi();
  const userIds = session.participants.map((participant) => participant.id);
  return useQuery({
    queryKey: ['deckPreview', session.id, getDeckSetup(session), userIds],
    queryFn: () => fetchDeckPreview(api, session.id),
    placeholderData: keepPreviousData,
  }).data;
}

/** `onSuccess(session)` also runs if an event of the change has unmounted the caller first. */
function useSessionMutation(sendRequest, { onSuccess, showsErrorInline = true } = {}) {
  const api = useApi();
  const storeSession = useStoreSession();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(session) {
      storeSession(session);
      onSuccess?.(session);
    },
    meta: { showsErrorInline },
  });
}

export const useCreateSession = (onSuccess) =>
  useSessionMutation(useIdempotentRequest(createSession), { onSuccess });
export const useJoinSession = (onSuccess) => useSessionMutation(joinSession, { onSuccess });
export const useContinueSession = (onSuccess) => useSessionMutation(continueSession, { onSuccess });
export const useRepeatSession = (onSuccess) => useSessionMutation(repeatSession, { onSuccess });
export const useInviteToSession = (onSuccess) => useSessionMutation(inviteToSession, { onSuccess });
export const useStartSession = () => useSessionMutation(startSession);
export const useEndSession = (onSuccess) =>
  useSessionMutation(endSession, { onSuccess, showsErrorInline: false });
export const useChangeDeckSetup = (onSuccess) => useSessionMutation(changeDeckSetup, { onSuccess });
export const useRemoveParticipant = () =>
  useSessionMutation(removeParticipant, { showsErrorInline: false });
export const usePickFilm = (onSuccess) =>
  useSessionMutation(pickFilm, { onSuccess, showsErrorInline: false });
