import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../api/account';
import { useApi } from '../context/AccountContext';
import { getRecoveryInterval } from '../services/queryClient';

/** The server's public settings. */
export function useConfig() {
  const api = useApi();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => fetchConfig(api),
    staleTime: Infinity,
    refetchInterval: getRecoveryInterval,
  });
}
