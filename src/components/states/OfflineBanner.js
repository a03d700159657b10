import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const OFFLINE = { icon: WifiOff, message: "You're offline" };
const SERVER_FAULT = { icon: CloudAlert, message: 'Thumbwar is having trouble' };

/** Shows while the device has no network, or while the caller says that `isDisconnected`. */
export default function OfflineBanner({ isDisconnected, isServerAtFault, detail }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isVisible = !isOnline || isDisconnected;
  const { icon, message } = isOnline && isServerAtFault ? SERVER_FAULT : OFFLINE;
  useAnnouncement(isVisible && message);

  if (!isVisible) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon icon={icon} color="accent" size={sizes.smallIcon} />
      <Text variant="smallStrong" style={styles.message}>
        {detail ? `${message} · ${detail}` : message}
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
