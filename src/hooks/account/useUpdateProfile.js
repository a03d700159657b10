import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updateProfile } from '../../api/account';
import { useAccount } from '../../context/AccountContext';

export function useUpdateProfile() {
  const { api, setUser } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateProfile(api, changes),
    onSuccess(user) {
      queryClient.setQueryData(['account'], user);
      setUser(user);
      // Takes, messages and member lists show the handle and the photo too.
      queryClient.invalidateQueries();
    },
    meta: { showsErrorInline: true },
  });
}
