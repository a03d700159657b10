import { useRoute } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { buildCoupleShareMessage } from '../../../rules/codes.js';
import { useCreateLinkCode, useLinkPartner } from '../../hooks/couples/useCouple';
import { PRODUCTS } from '../../theme/products';
import { formatDate, formatTime } from '../../utils/format';
import { shareText } from '../../utils/shareText';
import UpgradePrompt from '../billing/UpgradePrompt';
import CodeEntryForm from '../codes/CodeEntryForm';
import CodeTiles from '../codes/CodeTiles';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Text from '../ui/Text';
import FreeSessionOffer from './FreeSessionOffer';
import PartnerAvatars from './PartnerAvatars';

function OwnCode({ linkCode }) {
  const creation = useCreateLinkCode();
  const shareCode = () => shareText(buildCoupleShareMessage(linkCode.code));

  return (
    <Panel>
      <Text color="muted" align="center">
        {linkCode ? 'Your partner enters this code' : 'Your Couple Pass covers your partner too.'}
      </Text>
      {linkCode && (
        <>
          <CodeTiles code={linkCode.code} />
          <Text variant="small" color="muted" align="center">
            Works once, until {formatDate(linkCode.expiresAt)} at {formatTime(linkCode.expiresAt)}
          </Text>
          <Button label="Share code" icon={Share} onPress={shareCode} />
        </>
      )}
      <InlineError message={creation.error?.message} />
      <Button
        label={linkCode ? 'Get a new code' : 'Get a link code'}
        variant={linkCode ? 'text' : 'primary'}
        isLoading={creation.isPending}
        onPress={() => creation.mutate()}
      />
    </Panel>
  );
}

/** The Couple screen of someone without a partner. */
export default function PartnerLinking({ couple: { couplePass, linkCode } }) {
  const route = useRoute();
  const linking = useLinkPartner();
  return (
    <>
      <PartnerAvatars
        title="Two watchlists, one film"
        message="Link up with your partner and find out whose taste wins tonight."
      />
      {couplePass && <OwnCode linkCode={linkCode} />}
      <Section title="Enter partner code">
        <CodeEntryForm
          initialCode={route.params?.code}
          label="Partner code"
          placeholder="6 characters"
          submitLabel="Link"
          onSubmit={linking.mutateAsync}
        />
      </Section>
      {!couplePass && <FreeSessionOffer />}
      {!couplePass && (
        <UpgradePrompt
          productId="couple"
          title="No code? One of you needs the Couple Pass"
          benefits={PRODUCTS.couple.benefits}
        />
      )}
    </>
  );
}
