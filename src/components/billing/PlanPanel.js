import { useAccount } from '../../context/AccountContext';
import { usePurchase } from '../../hooks/useBilling';
import { createStyleHook } from '../../theme/createStyleHook';
import { PRODUCTS } from '../../theme/products';
import { formatDate } from '../../utils/format';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BenefitList from './BenefitList';
import PurchaseOutcome from './PurchaseOutcome';

/** One plan. Without a `price` it cannot be bought. */
export default function PlanPanel({ productId, price, isFeatured }) {
  const styles = useStyles();
  const { name, icon, benefits, expiryField } = PRODUCTS[productId];
  const expiresAt = useAccount().user[expiryField];
  const purchase = usePurchase(productId);

  return (
    <Panel style={isFeatured && styles.featured}>
      <Row wrap>
        <Icon icon={icon} color="accent" size={24} />
        <Text variant="title" role="heading" aria-level={2} style={styles.name}>
          {name}
        </Text>
        {price && <Text color="muted">{price}</Text>}
      </Row>
      <BenefitList benefits={benefits} />
      {expiresAt && (
        <Text variant="bodyStrong" color="love">
          {name} is active until {formatDate(expiresAt)}
        </Text>
      )}
      {price && !expiresAt && (
        <Button
          label={`Get ${name}`}
          variant={isFeatured ? 'primary' : 'secondary'}
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate()}
        />
      )}
      <PurchaseOutcome result={purchase.data} successMessage="Thank you. Enjoy the show." />
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  featured: { borderColor: colors.accent },
  name: { flexGrow: 1 },
}));
