import { useNavigation } from '@react-navigation/native';
import Vault from 'lucide-react-native/icons/vault';
import { useWindowDimensions } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

// The window widths at which each part fits beside the logo and the search button.
const MIN_WIDTH_FOR_LABEL = 320;
const MIN_WIDTH_FOR_LABEL_AND_ICON = 360;

export default function VaultButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const openVault = () => navigation.navigate('Vault');

  if (scaledWidth < MIN_WIDTH_FOR_LABEL) {
    return <IconButton icon={Vault} label="Vault" color="accent" onPress={openVault} />;
  }
  return (
    <Button
      icon={scaledWidth < MIN_WIDTH_FOR_LABEL_AND_ICON ? undefined : Vault}
      label="Vault"
      variant="text"
      onPress={openVault}
      style={styles.pill}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
