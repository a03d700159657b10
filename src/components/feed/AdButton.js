import { StyleSheet } from 'react-native';
import { PRODUCTS } from '../../theme/products';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';

export default function AdButton({ ad, onPress }) {
  return (
    <Button label={`See ${PRODUCTS[ad.productId].name}`} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
});
