import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getLibraryAccess, requestLibraryAccess } from '../../services/photos/libraryAccess';

const QUERY_KEY = ['photoAccess'];

/** The photo library permission. It is read again when the user returns from the phone's settings. */
export function usePhotoAccess() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: getLibraryAccess, staleTime: 0 });

  /** Resolves to false if the user refuses. */
  async function requestAccess() {
    const status = await requestLibraryAccess();
    queryClient.setQueryData(QUERY_KEY, status);
    return status !== 'denied';
  }

  return { isAccessRefused: data === 'denied', requestAccess };
}
