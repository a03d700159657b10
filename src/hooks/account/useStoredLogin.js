import { useEffect } from 'react';
import { readStoredValue } from '../../services/storage';
import { subscribeToStorageKey } from '../../services/storageEvents';
import { useStoredState } from '../useStoredState';

const STORAGE_KEY = 'login';

/** A member's tab keeps its account. Any other tab follows a new login. */
function chooseLogin(current, stored) {
  const isMember = current && !current.user.isGuest;
  return isMember || !stored || stored.token === current?.token ? current : stored;
}

/** The device's `{ token, user }`, or null. Each join link opens a new tab, so tabs share it. */
export function useStoredLogin() {
  const [login, setLogin] = useStoredState(STORAGE_KEY, null);

  useEffect(
    () =>
      subscribeToStorageKey(STORAGE_KEY, async () => {
        const stored = await readStoredValue(STORAGE_KEY);
        setLogin((current) => chooseLogin(current, stored));
      }),
    [setLogin],
  );

  return [login, setLogin];
}
