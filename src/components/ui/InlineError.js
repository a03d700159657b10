import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes } from '../../theme/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function InlineError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert">
      <Icon icon={CircleAlert} color="hate" size={sizes.smallIcon} />
      <Text variant="small" color="hate" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
