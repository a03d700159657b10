import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';

export default function AdButton({ ad, onPress }) {
  return <Button label={ad.action.label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
});
