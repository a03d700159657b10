import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

/** Returns undefined in a build without a billing vendor. */
function useBillingService() {
  const { api, user } = useAccount();
  return useServices().createBilling?.({ api, userId: user.id });
}

export function useCanBuyPlans() {
  return Boolean(useServices().createBilling);
}

/** The products that can be bought; none in a build without a billing vendor. */
export function useProducts() {
  const billing = useBillingService();
  return useQuery({ queryKey: ['products'], queryFn: () => billing?.getProducts() ?? [] });
}

/** The mutation's `data` is the PurchaseResult. */
function useBillingMutation(callService) {
  const billing = useBillingService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callService(billing),
    async onSuccess({ status }) {
      if (status === 'purchased') await queryClient.invalidateQueries();
    },
  });
}

export function usePurchase(productId) {
  return useBillingMutation((billing) => billing.purchase(productId));
}

export function useRestorePurchases() {
  return useBillingMutation((billing) => billing.restore());
}
