import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MESSAGE = "You're offline";

/** Shows while the device has no network, or while the caller says that `isDisconnected`. */
export default function OfflineBanner({ isDisconnected, detail }) {
  const styles = useStyles();
  const isVisible = !useIsOnline() || isDisconnected;
  useAnnouncement(isVisible && MESSAGE);

  if (!isVisible) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} color="accent" size={sizes.smallIcon} />
      <Text variant="smallStrong" style={styles.message}>
        {detail ? `${MESSAGE} · ${detail}` : MESSAGE}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
}));
