import UpgradePrompt from '../../components/billing/UpgradePrompt';
import CoupleSummary from '../../components/couples/CoupleSummary';
import FreeSessionOffer from '../../components/couples/FreeSessionOffer';
import PartnerLinking from '../../components/couples/PartnerLinking';
import UnlinkButton from '../../components/couples/UnlinkButton';
import WatchlistComparison from '../../components/couples/WatchlistComparison';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/states/QueryView';
import Button from '../../components/ui/Button';
import { useCouple } from '../../hooks/couples/useCouple';
import { PRODUCTS } from '../../theme/products';

function renderCouple(couple) {
  if (!couple.partner) return <PartnerLinking couple={couple} />;
  if (couple.couplePass) return <WatchlistComparison couple={couple} />;
  return (
    <>
      <CoupleSummary couple={couple} message="You’re still linked." />
      <FreeSessionOffer partner={couple.partner} />
      <UpgradePrompt
        productId="couple"
        title="Your Couple Pass has run out"
        benefits={PRODUCTS.couple.benefits}
      />
    </>
  );
}

export default function CoupleScreen({ navigation }) {
  const query = useCouple();
  const partner = query.data?.partner;
  const canPlay = Boolean(partner) && query.data.couplePass;
  const openSetup = () => navigation.navigate('NewSession', { kind: 'couple' });

  return (
    <Screen
      title="Couple"
      actions={partner && <UnlinkButton partner={partner} />}
      footer={canPlay && <Button label="Pick tonight’s film" onPress={openSetup} />}
      scrolls={!canPlay}
    >
      <QueryView query={query} subject="your link">
        {renderCouple}
      </QueryView>
    </Screen>
  );
}
