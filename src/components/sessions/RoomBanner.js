import { StyleSheet, View } from 'react-native';
import { isAccessError } from '../../../rules/errors.js';
import { spacing } from '../../theme/tokens';
import OfflineBanner from '../states/OfflineBanner';
import SocketBanner from '../states/SocketBanner';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Says what is wrong with the connection to a room. `connection` comes from useRoomConnection(). */
export default function RoomBanner({ connection }) {
  const { error } = connection;
  if (isAccessError(error)) {
    return (
      <View style={styles.banner}>
        <InlineError message={error.message} />
      </View>
    );
  }
  if (error && error.code !== 'offline') {
    return <OfflineBanner isDisconnected isServerAtFault detail="trying again…" />;
  }
  if (!connection.hasLeft) return <SocketBanner />;
  return (
    <Row role="alert" justify="space-between" style={styles.banner}>
      <Text variant="smallStrong">You left this session.</Text>
      <Button label="Rejoin" variant="text" onPress={connection.rejoin} />
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingLeft: spacing.lg } });
