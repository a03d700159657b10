import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatHandle } from '../../utils/format';
import Avatar from '../ui/Avatar';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Someone in or around a room, with a word on their state. `children` go under the name. */
export default function PersonRow({
  user,
  status,
  statusColor = 'muted',
  isAbsent,
  onRemove,
  children,
}) {
  return (
    <Row gap="md">
      <Avatar user={user} size={40} style={isAbsent && styles.absent} />
      <View style={styles.main}>
        <Text variant="heading" color={isAbsent ? 'muted' : 'text'} numberOfLines={1}>
          {formatHandle(user)}
        </Text>
        {children}
      </View>
      <Text variant="smallStrong" color={statusColor} align="right" style={styles.status}>
        {status}
      </Text>
      {onRemove && (
        <IconButton
          icon={X}
          label={`Remove ${formatHandle(user)}`}
          isPlain
          onPress={() => onRemove(user)}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  absent: { opacity: 0.7 },
  main: { flex: 1, gap: spacing.xs },
  status: { minWidth: 60 },
  removeButton: { marginHorizontal: -spacing.md },
});
