import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useRepeatSession } from '../../hooks/sessions/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';
import { formatNames } from '../../utils/sessionText';
import Button from '../ui/Button';
import SessionError from './SessionError';

/** "Again with @name": opens a lobby with the setup and the people of `group`'s last session. */
export default function RepeatButton({ group: { sessionId, companions }, ...buttonProps }) {
  const isOnline = useIsOnline();
  const openSession = useOpenSession();
  const repetition = useRepeatSession((lobby) => openSession(lobby.id));
  const nameCount = companions.length === 2 ? 2 : 1;
  return (
    <>
      <Button
        label={`Again with ${formatNames(companions, nameCount)}`}
        icon={Repeat}
        disabled={!isOnline}
        isLoading={repetition.isPending}
        onPress={() => repetition.mutate(sessionId)}
        style={styles.button}
        {...buttonProps}
      />
      <SessionError error={repetition.error} />
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: spacing.sm } });
