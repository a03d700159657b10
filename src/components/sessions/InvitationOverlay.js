import X from 'lucide-react-native/icons/x';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useSessionListSync } from '../../hooks/sessions/useSessionLists';
import { useUnseenInvitation } from '../../hooks/sessions/useUnseenInvitation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { showToast } from '../../services/toasts';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, shadows } from '../../theme/tokens';
import { playSuccessFeedback } from '../../utils/feedback';
import { formatUserName } from '../../utils/format';
import DropIn from '../layout/DropIn';
import IconButton from '../ui/IconButton';
import InvitationCard from './InvitationCard';

/** Drops an invitation in over any screen, until it is answered, put off or withdrawn. */
export default function InvitationOverlay() {
  const styles = useStyles();
  const openSession = useOpenSession();
  const { invitation, postponeInvitations } = useUnseenInvitation();

  useSessionListSync();
  useAnnouncement(invitation && `${formatUserName(invitation.inviter)} invites you to a session`);
  useRealtimeEvent('sessionInvitation', () => playSuccessFeedback());
  useRealtimeEvent('sessionStarted', (event) => {
    const action = { label: 'Join in', onPress: () => openSession(event.sessionId) };
    showToast('Your session has started', action);
  });

  if (!invitation) return null;
  return (
    <DropIn key={invitation.sessionId}>
      <InvitationCard
        invitation={invitation}
        action={<IconButton icon={X} label="Decide later" isPlain onPress={postponeInvitations} />}
        style={styles.card}
      />
    </DropIn>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { borderRadius: radii.card, borderColor: colors.primary, boxShadow: shadows.card },
}));
