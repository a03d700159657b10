import Screen from '../../components/layout/Screen';
import Lobby from '../../components/sessions/Lobby';
import Results from '../../components/sessions/Results';
import Room from '../../components/sessions/Room';
import SessionLoading from '../../components/sessions/SessionLoading';
import SessionUnavailable from '../../components/sessions/SessionUnavailable';
import { useRoomConnection } from '../../hooks/sessions/useRoomConnection';
import { useSession } from '../../hooks/sessions/useSession';

function ClosedLobby() {
  return (
    <Screen title="Session" scrolls>
      <SessionUnavailable
        title="This session has closed"
        message="The host cancelled it, or nobody started it within two hours."
      />
    </Screen>
  );
}

const STAGES = { lobby: Lobby, active: Room, finished: Results, expired: ClosedLobby };

function SessionStage({ session }) {
  const connection = useRoomConnection(session);
  const Stage = STAGES[session.state];
  return <Stage session={session} connection={connection} />;
}

export default function SessionScreen({ route }) {
  const { data: session, error, refetch } = useSession(route.params.sessionId);
  if (!session || error?.code === 'not_found') {
    return <SessionLoading error={error} onRetry={refetch} />;
  }
  return <SessionStage key={session.id} session={session} />;
}
