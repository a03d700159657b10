import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { canRemoveUser, MAX_PARTICIPANTS, MIN_PARTICIPANTS } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import HeaderButton from '../layout/HeaderButton';
import Section from '../ui/Section';
import PersonRow from './PersonRow';
import RemovalDialog from './RemovalDialog';

function getStatusProps({ id, status, declined }, hostId, limitedUserId) {
  if (!status) return { status: declined ? 'Declined' : 'Invited', isAbsent: true };
  if (id === limitedUserId) return { status: 'At the limit', statusColor: 'hate' };
  if (status === 'away') return { status: id === hostId ? 'Host · Away' : 'Away' };
  return id === hostId
    ? { status: 'Host', statusColor: 'accent' }
    : { status: 'Here', statusColor: 'love' };
}

/** The participants and invitees. `limitedUserId` is one whose free limit refused the start. */
export default function LobbyPeople({ session, limitedUserId }) {
  const navigation = useNavigation();
  const viewerId = useAccount().user.id;
  const [removal, setRemoval] = useState({ isVisible: false });
  const { id, kind, hostId, participants, invitees } = session;
  const capacity = kind === 'couple' ? MIN_PARTICIPANTS : MAX_PARTICIPANTS;
  const confirmRemoval = (user) => setRemoval({ user, isVisible: true });
  const inviteButton = kind === 'friends' && participants.length < capacity && (
    <HeaderButton
      label="Invite"
      icon={UserPlus}
      onPress={() => navigation.navigate('SessionInvite', { sessionId: id })}
    />
  );

  return (
    <Section title={`In the room · ${participants.length} of ${capacity}`} action={inviteButton}>
      {[...participants, ...invitees].map((user) => (
        <PersonRow
          key={user.id}
          user={user}
          {...getStatusProps(user, hostId, limitedUserId)}
          onRemove={canRemoveUser(session, viewerId, user.id) ? confirmRemoval : undefined}
        />
      ))}
      <RemovalDialog
        session={session}
        {...removal}
        onClose={() => setRemoval({ ...removal, isVisible: false })}
      />
    </Section>
  );
}
