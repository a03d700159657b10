import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAccount } from '../../api/account';
import { useAccount } from '../../context/AccountContext';

/** Keeps the stored user, on which the app opens offline, equal to the server's. */
export function useAccountSync() {
  const { api, setUser } = useAccount();
  const { data: user } = useQuery({ queryKey: ['account'], queryFn: () => fetchAccount(api) });

  useEffect(() => {
    if (user) setUser(user);
  }, [user, setUser]);
}
