import { useMutation } from '@tanstack/react-query';
import { requestSignInCode, submitLogin } from '../../api/account';
import { useAccount } from '../../context/AccountContext';
import { writeStoredValue } from '../../services/storage';
import { useStoredState } from '../useStoredState';

const PENDING_EMAIL_KEY = 'pendingEmail';

/** The address that awaits its code. Stored, because opening the mail can reload or end the app. */
export function usePendingEmail() {
  return useStoredState(PENDING_EMAIL_KEY, null);
}

export function useRequestCode() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (email) => requestSignInCode(api, email),
    meta: { showsErrorInline: true },
  });
}

/** Any `prepareAccount(user)` is awaited before the app switches to that account. */
export function useSignIn(prepareAccount) {
  const { api, signIn } = useAccount();
  return useMutation({
    mutationFn: (credentials) => submitLogin(api, credentials),
    async onSuccess(login) {
      writeStoredValue(PENDING_EMAIL_KEY, null);
      await prepareAccount?.(login.user);
      signIn(login);
    },
    meta: { showsErrorInline: true },
  });
}
