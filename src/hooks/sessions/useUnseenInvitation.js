import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useInvitations } from './useSessionLists';

// The Sessions tab lists the invitations, and a join link is already opening a session.
const SUPPRESSING_ROUTE_NAMES = ['Sessions', 'JoinLink'];

function useCurrentRouteName() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined,
  );
}

/**
 * The latest pending invitation that the user has neither put off nor seen on the Sessions tab. It
 * may have been sent before the app was opened.
 */
export function useUnseenInvitation() {
  const invitations = useInvitations();
  const isSuppressed = SUPPRESSING_ROUTE_NAMES.includes(useCurrentRouteName());
  const [storedIds, setStoredIds] = useState([]);

  const pendingIds = invitations.map((invitation) => invitation.sessionId);
  const seenIds = isSuppressed ? pendingIds : pendingIds.filter((id) => storedIds.includes(id));
  // Dropping the ids of answered invitations lets a second one to the same session show.
  if (seenIds.join() !== storedIds.join()) setStoredIds(seenIds);

  return {
    invitation: invitations.find(({ sessionId }) => !seenIds.includes(sessionId)),
    postponeInvitations: () => setStoredIds(pendingIds),
  };
}
