import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { AppError } from '../../../rules/errors.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { requestNonce } from '../../api/account';
import { useApi } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { promptForIdToken } from '../../services/socialSignIn/promptForIdToken';

const NONCE_REFRESH_MS = 5 * MINUTE_MS;

/** A mutation that opens `provider`'s sign-in page, then awaits `onCredentials(credentials)`. */
export function useProviderPrompt(provider, onCredentials) {
  const api = useApi();
  const { serverUrl } = useServices();
  const queryClient = useQueryClient();
  const nonceQuery = {
    queryKey: ['signInNonce', provider.id],
    queryFn: () => requestNonce(api, provider.id),
    staleTime: NONCE_REFRESH_MS,
  };
  // Fetched ahead, because browsers block a popup that does not directly follow the tap.
  const { refetch } = useQuery({ ...nonceQuery, refetchInterval: NONCE_REFRESH_MS });

  async function runPrompt() {
    const { nonce, ...request } = await queryClient.fetchQuery(nonceQuery);
    const idToken = await promptForIdToken(serverUrl, request).catch((error) => {
      console.warn(`Authorization by provider "${provider.id}" failed.`, error);
      throw new AppError('unavailable', `${provider.name} couldn’t sign you in. Try again.`);
    });
    if (idToken) await onCredentials({ provider: provider.id, idToken, nonce });
  }

  return useMutation({
    mutationFn: runPrompt,
    // A nonce works once, so the next try needs a new one.
    onError: () => refetch(),
    meta: { showsErrorInline: true },
  });
}
