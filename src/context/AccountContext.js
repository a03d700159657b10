import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';
import { revokeToken } from '../api/account';
import { useStoredLogin } from '../hooks/account/useStoredLogin';
import { setInitialPath } from '../navigation/initialPath';
import { createQueryClient } from '../services/queryClient';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

function QueryCacheProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function AccountProvider({ children }) {
  const { createApi } = useServices();
  const [storedLogin, setLogin] = useStoredLogin();
  const [endedGuestToken, setEndedGuestToken] = useState(null);
  const login = storedLogin?.token === endedGuestToken ? null : storedLogin;
  const isGuest = login?.user.isGuest;
  const token = login?.token;

  const actions = useMemo(() => {
    // A late response to an earlier token must not touch the current login.
    const replaceOwnLogin = (newLogin) =>
      setLogin((current) => (current?.token === token ? newLogin : current));
    // A guest's token ends when they sign in from another tab, whose new login must stay stored.
    const onUnauthorized = () => (isGuest ? setEndedGuestToken(token) : replaceOwnLogin(null));
    const api = createApi({ token, onUnauthorized });

    function signOut() {
      revokeToken(api).catch((error) => console.warn('Cannot revoke the token.', error));
      setInitialPath('/');
      replaceOwnLogin(null);
    }

    return { api, signIn: setLogin, signOut, setUser: (user) => replaceOwnLogin({ token, user }) };
  }, [createApi, setLogin, token, isGuest]);

  const account = useMemo(() => ({ ...actions, ...login }), [actions, login]);

  if (login === undefined) return null;
  return (
    <AccountContext value={account}>
      {/* The key discards one account's cache and screen state before the next one's. */}
      <QueryCacheProvider key={token}>{children}</QueryCacheProvider>
    </AccountContext>
  );
}

/** Returns `{ user, token, api, signIn({ token, user }), signOut(), setUser(user) }`. */
export function useAccount() {
  return useContext(AccountContext);
}

export function useApi() {
  return useAccount().api;
}
