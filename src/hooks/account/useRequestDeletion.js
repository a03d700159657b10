import { useMutation } from '@tanstack/react-query';
import { requestDeletion } from '../../api/account';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../services/toasts';
import { formatDate } from '../../utils/format';

export function useRequestDeletion() {
  const { api, signOut } = useAccount();
  return useMutation({
    mutationFn: (confirmation) => requestDeletion(api, confirmation),
    onSuccess({ purgeAt }) {
      signOut();
      showToast(`Your data will be deleted on ${formatDate(purgeAt)}.`);
    },
    meta: { showsErrorInline: true },
  });
}
