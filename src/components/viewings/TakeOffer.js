import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Panel from '../ui/Panel';
import Text from '../ui/Text';

const PHRASES = { love: 'You loved', hate: 'You hated' };

/** Confirms an answer to "How was it?". `film` has the user's state after it. */
export default function TakeOffer({ film, onClose, style }) {
  const navigation = useNavigation();
  const message = `${PHRASES[film.myVerdict] ?? 'You’ve seen'} ${film.title}`;
  useAnnouncement(message);

  function openTakeForm() {
    onClose();
    navigation.navigate('WriteTake', { filmId: film.id });
  }

  return (
    <Panel style={[styles.card, style]}>
      <Text role="status" variant="smallStrong" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Button label="Write a take" variant="text" onPress={openTakeForm} style={styles.button} />
      <IconButton icon={X} label="No take" isPlain onPress={onClose} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  message: { flex: 1, paddingLeft: spacing.sm },
  button: { maxWidth: '50%', paddingHorizontal: spacing.sm },
});
