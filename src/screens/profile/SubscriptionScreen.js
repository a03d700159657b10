import { PRODUCT_IDS } from '../../../rules/plans.js';
import PlanPanel from '../../components/billing/PlanPanel';
import PlanRequestNotice from '../../components/billing/PlanRequestNotice';
import PurchaseOutcome from '../../components/billing/PurchaseOutcome';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/states/QueryView';
import Button from '../../components/ui/Button';
import { useCanBuyPlans, useProducts, useRestorePurchases } from '../../hooks/useBilling';

function RestoreButton() {
  const restore = useRestorePurchases();
  return (
    <>
      <PurchaseOutcome result={restore.data} successMessage="Your purchases are restored." />
      <Button
        label="Restore purchases"
        variant="text"
        isLoading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}

export default function SubscriptionScreen({ route }) {
  const query = useProducts();
  const canBuyPlans = useCanBuyPlans();
  const requestedId = route.params?.productId;
  const productIds = requestedId === 'couple' ? [...PRODUCT_IDS].reverse() : PRODUCT_IDS;

  return (
    <Screen
      title="Subscription"
      footer={canBuyPlans ? <RestoreButton /> : <PlanRequestNotice productId={requestedId} />}
      scrolls
      isTextOnly
    >
      <QueryView query={query} subject="the plans">
        {(products) =>
          productIds.map((productId, index) => (
            <PlanPanel
              key={productId}
              productId={productId}
              price={products.find((product) => product.id === productId)?.price}
              isFeatured={index === 0}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
