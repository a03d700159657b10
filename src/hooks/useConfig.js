import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../api/account';
import { useApi } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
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

/** The address at which other people reach the web app. */
export function usePublicUrl() {
  const { serverUrl } = useServices();
  return useConfig().data?.publicUrl ?? serverUrl;
}
