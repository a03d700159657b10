import { useQuery } from '@tanstack/react-query';
import { fetchContacts, fetchPerson, fetchPersonByHandle } from '../api/people';
import { useApi } from '../context/AccountContext';

export function useContacts() {
  const api = useApi();
  return useQuery({ queryKey: ['contacts'], queryFn: () => fetchContacts(api) });
}

/** Stays idle without a `userId`. */
export function usePerson(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['people', userId],
    queryFn: () => fetchPerson(api, userId),
    enabled: Boolean(userId),
  });
}

export function useHandleLookup() {
  const api = useApi();
  return (handle) => fetchPersonByHandle(api, handle);
}
