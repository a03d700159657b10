import { StyleSheet } from 'react-native';
import { formatNames } from '../../utils/sessionText';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';

/** `label` starts what a screen reader says, as in "Loved by". */
export default function AvatarRow({ label, users, size = 24 }) {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${label} ${formatNames(users)}`}
      gap="xs"
      wrap
      style={styles.row}
    >
      {users.map((user) => (
        <Avatar key={user.id} user={user} size={size} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
