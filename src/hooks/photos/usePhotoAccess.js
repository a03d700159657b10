import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getLibraryAccess, requestLibraryAccess } from '../../services/photos/libraryAccess';

const QUERY_KEY = ['photoAccess'];

/** The photo library permission. It is read again when the user returns from the phone's settings. */
export function usePhotoAccess() {
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: getLibraryAccess,
    staleTime: 0,
  });

  /** Resolves to false if the user refuses. */
  async function requestAccess() {
    const newAccess = await requestLibraryAccess();
    queryClient.setQueryData(QUERY_KEY, newAccess);
    return newAccess.granted;
  }

  // Android asks again after the first "Don't allow", so only a final refusal disables the buttons.
  const isAccessRefused = Boolean(access) && !access.granted && !access.canAskAgain;
  return { isAccessRefused, requestAccess };
}
