import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../context/AccountContext';
import { useJoinedTribes } from '../../hooks/tribes/useTribes';
import { useCurrentError } from '../../hooks/useCurrentError';
import { PRODUCTS } from '../../theme/products';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

/** The error of joining or creating a Tribe, with the way to Premium if that would help. */
export default function TribeLimitError({ error }) {
  const navigation = useNavigation();
  const { tier } = useAccount().user;
  const currentError = useCurrentError(error, useJoinedTribes().data?.items.length);
  return (
    <>
      <InlineError message={currentError?.message} />
      {currentError?.code === 'limit_reached' && tier === 'free' && (
        <Button
          label="See Premium"
          icon={PRODUCTS.premium.icon}
          variant="secondary"
          onPress={() => navigation.navigate('Subscription', { productId: 'premium' })}
        />
      )}
    </>
  );
}
