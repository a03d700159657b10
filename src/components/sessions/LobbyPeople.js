import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { getCapacity } from '../../utils/sessionState';
import MembersOnly from '../guests/MembersOnly';
import HeaderButton from '../layout/HeaderButton';
import Section from '../ui/Section';
import PersonRow from './PersonRow';
import RemovalDialog from './RemovalDialog';
import RemoveButton from './RemoveButton';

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
  const [removal, setRemoval] = useState({ isVisible: false });
  const { id, kind, hostId, participants, invitees } = session;
  const capacity = getCapacity(session);
  const confirmRemoval = (user) => setRemoval({ user, isVisible: true });
  const inviteButton = kind === 'friends' && participants.length < capacity && (
    <MembersOnly>
      <HeaderButton
        label="Invite"
        icon={UserPlus}
        onPress={() => navigation.navigate('SessionInvite', { sessionId: id })}
      />
    </MembersOnly>
  );

  return (
    <Section title={`In the room · ${participants.length} of ${capacity}`} action={inviteButton}>
      {[...participants, ...invitees].map((user) => (
        <PersonRow
          key={user.id}
          user={user}
          caption={user.isGuest && 'Guest'}
          {...getStatusProps(user, hostId, limitedUserId)}
          action={<RemoveButton session={session} user={user} onPress={confirmRemoval} />}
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
