import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import OfflineBanner from '../states/OfflineBanner';
import SocketBanner from '../states/SocketBanner';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Says why input is off. `connection` comes from useRoomConnection(). */
export default function RoomBanner({ connection }) {
  if (connection.isRetrying) return <OfflineBanner isDisconnected detail="reconnecting…" />;
  if (!connection.hasLeft) return <SocketBanner />;
  return (
    <Row role="alert" justify="space-between" style={styles.banner}>
      <Text variant="smallStrong">You left this session.</Text>
      <Button label="Rejoin" variant="text" onPress={connection.rejoin} />
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingLeft: spacing.lg } });
