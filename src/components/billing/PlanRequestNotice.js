import Mail from 'lucide-react-native/icons/mail';
import { useAccount } from '../../context/AccountContext';
import { useConfig } from '../../hooks/useConfig';
import { PRODUCTS } from '../../theme/products';
import { formatUserName } from '../../utils/format';
import { openLink } from '../../utils/openLink';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** How to get a plan where none is sold. `productId` is the one that the user came for, if any. */
export default function PlanRequestNotice({ productId }) {
  const handle = formatUserName(useAccount().user);
  const contactEmail = useConfig().data?.contactEmail;
  const planName = PRODUCTS[productId]?.name ?? 'a plan';

  function composeMail() {
    const subject = encodeURIComponent(`Thumbwar: ${planName} for ${handle}`);
    openLink(`mailto:${contactEmail}?subject=${subject}`, `Write to ${contactEmail}.`);
  }

  return (
    <>
      <Text variant="small" color="muted" align="center" selectable>
        Plans aren’t sold here. Ask {contactEmail ?? 'whoever runs this Thumbwar'} for one, and say
        that you’re {handle}.
      </Text>
      {contactEmail && <Button label={`Ask for ${planName}`} icon={Mail} onPress={composeMail} />}
    </>
  );
}
