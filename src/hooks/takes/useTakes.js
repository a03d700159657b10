import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteTake,
  fetchFilmTakes,
  fetchTake,
  pinTake,
  postTake,
  unpinTake,
} from '../../api/takes';
import { useApi } from '../../context/AccountContext';
import { showToast } from '../../services/toasts';
import { useIdempotentRequest } from '../useIdempotentRequest';

export function useFilmTakes(filmId) {
  const api = useApi();
  return useQuery({
    queryKey: ['takes', 'film', filmId],
    queryFn: () => fetchFilmTakes(api, filmId),
  });
}

export function useTake(takeId) {
  const api = useApi();
  return useQuery({
    queryKey: ['takes', 'detail', takeId],
    queryFn: () => fetchTake(api, takeId),
    enabled: Boolean(takeId),
  });
}

export function usePostTake(filmId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendTake = useIdempotentRequest(postTake);
  return useMutation({
    mutationFn: (fields) => sendTake(api, { filmId, ...fields }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['takes'] }),
    meta: { showsErrorInline: true },
  });
}

// Each of these changes can move the pin, which is a field of the account.
function useOwnTakeChange(sendRequest, successMessage) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (takeId) => sendRequest(api, takeId),
    onSuccess() {
      showToast(successMessage);
      queryClient.invalidateQueries({ queryKey: ['account'] });
      queryClient.invalidateQueries({ queryKey: ['takes'] });
    },
  });
}

export function useDeleteTake() {
  return useOwnTakeChange(deleteTake, 'Take deleted');
}

export function usePinTake() {
  return useOwnTakeChange(pinTake, 'Pinned to your profile');
}

export function useUnpinTake() {
  return useOwnTakeChange(unpinTake, 'Unpinned from your profile');
}
