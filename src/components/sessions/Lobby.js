import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findParticipant, MAX_PARTICIPANTS, MIN_PARTICIPANTS } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { useEndSession, useStartSession } from '../../hooks/sessions/useSession';
import { spacing } from '../../theme/tokens';
import { formatHandle } from '../../utils/format';
import { listSetupLabels } from '../../utils/sessionText';
import Dialog from '../dialogs/Dialog';
import HeaderButton from '../layout/HeaderButton';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import JoinPanel from './JoinPanel';
import PersonRow from './PersonRow';
import RoomBanner from './RoomBanner';
import SessionError from './SessionError';

function getStatusProps({ id, status }, hostId) {
  if (status === 'away') return { status: id === hostId ? 'Host · Away' : 'Away' };
  return id === hostId
    ? { status: 'Host', statusColor: 'accent' }
    : { status: 'Here', statusColor: 'love' };
}

function People({ session }) {
  const navigation = useNavigation();
  const { id, kind, hostId, participants, invitees } = session;
  const seatCount = kind === 'couple' ? MIN_PARTICIPANTS : MAX_PARTICIPANTS;
  const inviteButton = kind === 'friends' && participants.length < seatCount && (
    <HeaderButton
      label="Invite"
      icon={UserPlus}
      onPress={() => navigation.navigate('SessionInvite', { sessionId: id })}
    />
  );
  return (
    <Section title={`In the room · ${participants.length} of ${seatCount}`} action={inviteButton}>
      {participants.map((user) => (
        <PersonRow key={user.id} user={user} {...getStatusProps(user, hostId)} />
      ))}
      {invitees.map((user) => (
        <PersonRow
          key={user.id}
          user={user}
          status={user.declined ? 'Declined' : 'Invited'}
          isAbsent
        />
      ))}
    </Section>
  );
}

function StartButton({ session, isEnabled }) {
  const start = useStartSession();
  const hasEnoughPeople = session.participants.length >= MIN_PARTICIPANTS;
  return (
    <>
      <SessionError error={start.error} />
      <Button
        label={hasEnoughPeople ? 'Start swiping' : 'Waiting for someone to join'}
        disabled={!hasEnoughPeople || !isEnabled}
        isLoading={start.isPending}
        onPress={() => start.mutate(session.id)}
      />
    </>
  );
}

export default function Lobby({ session, connection }) {
  const navigation = useNavigation();
  const isHost = useAccount().user.id === session.hostId;
  const cancellation = useEndSession(() => navigation.goBack());
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const nextHost = session.participants.find(({ id }) => id !== session.hostId);
  const cancelSession = () => cancellation.mutate({ sessionId: session.id });

  function leaveLobby() {
    connection.leave();
    navigation.goBack();
  }

  function exitLobby() {
    if (!isHost) leaveLobby();
    else if (nextHost) setIsConfirmingCancel(true);
    else cancelSession();
  }

  const footer = isHost ? (
    <StartButton session={session} isEnabled={connection.isReady} />
  ) : (
    <Text role="status" color="muted" align="center" style={styles.waiting}>
      Waiting for {formatHandle(findParticipant(session, session.hostId))} to start
    </Text>
  );

  return (
    <Screen
      title={session.kind === 'couple' ? 'Couple session' : 'Session'}
      actions={
        <HeaderButton
          label={isHost ? 'Cancel' : 'Leave'}
          disabled={!connection.isReady}
          isLoading={cancellation.isPending}
          onPress={exitLobby}
        />
      }
      banner={<RoomBanner connection={connection} />}
      footer={footer}
      scrolls
    >
      <View style={styles.content}>
        <JoinPanel session={session} />
        <Row wrap>
          {listSetupLabels(session).map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
        <People session={session} />
      </View>
      <Dialog
        isVisible={isConfirmingCancel}
        title="Cancel this session?"
        message="The room closes for everyone. Or leave, and the others go on without you."
        actions={[
          { label: 'Just leave', onPress: leaveLobby },
          { label: 'Cancel for everyone', variant: 'danger', onPress: cancelSession },
        ]}
        cancelLabel="Stay"
        onClose={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  waiting: { paddingVertical: spacing.md },
});
