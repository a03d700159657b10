import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findParticipant, MIN_PARTICIPANTS } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { useDeckPreview, useEndSession, useStartSession } from '../../hooks/sessions/useSession';
import { spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import { getCapacity } from '../../utils/sessionState';
import { describeDeckPreview } from '../../utils/sessionText';
import Dialog from '../dialogs/Dialog';
import HeaderButton from '../layout/HeaderButton';
import Screen from '../layout/Screen';
import StatusMessage from '../states/StatusMessage';
import Button from '../ui/Button';
import Text from '../ui/Text';
import JoinPanel from './JoinPanel';
import LobbyPeople from './LobbyPeople';
import LobbySetup from './LobbySetup';
import RoomBanner from './RoomBanner';
import SessionError from './SessionError';

function DeckNotice({ session }) {
  const preview = useDeckPreview(session);
  const notice = preview && describeDeckPreview(session, preview);
  if (!notice) return null;
  return (
    <Text role="status" variant="small" color="accent" align="center">
      {notice}
    </Text>
  );
}

export default function Lobby({ session, connection }) {
  const navigation = useNavigation();
  const isHost = useAccount().user.id === session.hostId;
  const start = useStartSession();
  const cancellation = useEndSession(() => navigation.goBack());
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const nextHost = session.participants.find(({ id }) => id !== session.hostId);
  const hasEnoughPeople = session.participants.length >= MIN_PARTICIPANTS;
  const isFull = session.participants.length >= getCapacity(session);
  // A change of the setup or of the people may have lifted the reason for a refusal.
  const startError = start.variables?.version === session.version ? start.error : null;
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

  const footer = (
    <>
      {startError ? <SessionError error={startError} /> : <DeckNotice session={session} />}
      {isHost || session.canAnyoneStart ? (
        <Button
          label={hasEnoughPeople ? 'Start swiping' : 'Waiting for someone to join'}
          disabled={!hasEnoughPeople || !connection.isReady}
          isLoading={start.isPending}
          onPress={() => start.mutate(session)}
        />
      ) : (
        <Text role="status" color="muted" align="center" style={styles.waiting}>
          Waiting for {formatUserName(findParticipant(session, session.hostId))} to start
        </Text>
      )}
    </>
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
        {isFull ? (
          <StatusMessage
            icon={Swords}
            title="Everyone has joined"
            message="Time to see where you agree."
          />
        ) : (
          <JoinPanel session={session} />
        )}
        <LobbyPeople session={session} limitedUserId={startError?.details?.userId} />
        <LobbySetup session={session} canChange={isHost} />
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
