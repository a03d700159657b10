import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createGuest, fetchGuestInvitation } from '../../api/guests';
import { useAccount, useApi } from '../../context/AccountContext';

const buildInvitationQuery = (api, code) => ({
  queryKey: ['guestInvitation', code],
  queryFn: () => fetchGuestInvitation(api, code),
});

/** The `{ code, host }` of the session that `code` names. */
export function useGuestInvitation(code) {
  return useQuery(buildInvitationQuery(useApi(), code));
}

/** Returns a function that resolves to the invitation for a typed code or a pasted link. */
export function useInvitationLookup() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (code) => queryClient.fetchQuery(buildInvitationQuery(api, code));
}

export function useCreateGuest() {
  const { api, signIn } = useAccount();
  return useMutation({
    mutationFn: (guest) => createGuest(api, guest),
    onSuccess: (login) => signIn(login),
    meta: { showsErrorInline: true },
  });
}
