import { useNavigation } from '@react-navigation/native';
import Vault from 'lucide-react-native/icons/vault';
import { useWindowDimensions } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

// In a narrower window, the label does not fit beside the logo and the search button.
const MIN_WIDTH_FOR_LABEL = 360;

export default function VaultButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const props = { icon: Vault, label: 'Vault', onPress: () => navigation.navigate('Vault') };

  if (width / fontScale < MIN_WIDTH_FOR_LABEL) return <IconButton color="accent" {...props} />;
  return <Button variant="text" style={styles.pill} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
