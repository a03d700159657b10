import { useMutation } from '@tanstack/react-query';
import { requestDeletion, requestSuspendedDeletion } from '../../api/account';
import { useAccount, useApi } from '../../context/AccountContext';
import { showToast } from '../../services/toasts';
import { formatDate } from '../../utils/format';

/** The mutation takes the confirmation, `{ handle }`. */
function useDeletionMutation(mutationFn, onRequested) {
  return useMutation({
    mutationFn,
    onSuccess({ purgeAt }) {
      onRequested();
      showToast(`Your data will be deleted on ${formatDate(purgeAt)}.`);
    },
  });
}

export function useRequestDeletion() {
  const { api, signOut } = useAccount();
  return useDeletionMutation((confirmation) => requestDeletion(api, confirmation), signOut);
}

export function useRequestSuspendedDeletion(deletionToken, onRequested) {
  const api = useApi();
  return useDeletionMutation(
    ({ handle }) => requestSuspendedDeletion(api, { deletionToken, handle }),
    onRequested,
  );
}
