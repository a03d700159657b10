import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useInvitations, useSessionListSync } from '../../hooks/sessions/useSessionLists';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { showToast } from '../../services/toasts';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, shadows, spacing } from '../../theme/tokens';
import { playSuccessFeedback } from '../../utils/feedback';
import { formatHandle } from '../../utils/format';
import IconButton from '../ui/IconButton';
import InvitationCard from './InvitationCard';

/** Drops a new invitation in over any screen, until it is answered, put off or withdrawn. */
export default function InvitationOverlay() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const [sessionId, setSessionId] = useState(null);
  const invitation = useInvitations().find((candidate) => candidate.sessionId === sessionId);

  useSessionListSync();
  useAnnouncement(invitation && `${formatHandle(invitation.inviter)} invites you to a session`);
  useRealtimeEvent('sessionInvitation', (event) => {
    playSuccessFeedback();
    // The Sessions tab already shows the same card.
    const isListed = navigation.getCurrentRoute()?.name === 'Sessions';
    setSessionId(isListed ? null : event.invitation.sessionId);
  });
  useRealtimeEvent('sessionStarted', (event) => {
    const action = { label: 'Join in', onPress: () => openSession(event.sessionId) };
    showToast('Your session has started', action);
  });

  if (!invitation) return null;
  return (
    <Animated.View
      key={sessionId}
      role="alert"
      entering={SlideInUp}
      style={[styles.overlay, { top: insets.top + spacing.sm }]}
    >
      <InvitationCard
        invitation={invitation}
        action={
          <IconButton icon={X} label="Decide later" isPlain onPress={() => setSessionId(null)} />
        }
        style={styles.card}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: { borderRadius: radii.card, borderColor: colors.primary, boxShadow: shadows.card },
}));
