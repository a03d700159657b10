import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Someone in or around a room, with a word on their state. `children` span the name and state. */
export default function PersonRow({
  user,
  caption,
  status,
  statusColor = 'muted',
  isAbsent,
  action,
  children,
}) {
  return (
    <Row gap="md">
      <Avatar user={user} size={40} style={isAbsent && styles.absent} />
      <View style={styles.main}>
        <Row>
          <View style={styles.name}>
            <Text
              variant="heading"
              align="left"
              color={isAbsent ? 'muted' : 'text'}
              // The number that tells two guests apart is at the end of the name.
              numberOfLines={user.isGuest ? undefined : 1}
            >
              {formatUserName(user)}
            </Text>
            {caption && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
          </View>
          <Text variant="smallStrong" color={statusColor}>
            {status}
          </Text>
        </Row>
        {children}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  absent: { opacity: 0.7 },
  main: { flex: 1, gap: spacing.xs },
  name: { flex: 1 },
});
