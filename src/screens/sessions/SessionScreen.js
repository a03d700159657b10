import { isSessionOpen } from '../../../rules/sessions.js';
import Screen from '../../components/layout/Screen';
import KeepAwake from '../../components/sessions/KeepAwake';
import Lobby from '../../components/sessions/Lobby';
import Results from '../../components/sessions/Results';
import Room from '../../components/sessions/Room';
import SessionLoading from '../../components/sessions/SessionLoading';
import SessionUnavailable from '../../components/sessions/SessionUnavailable';
import { useRoomConnection } from '../../hooks/sessions/useRoomConnection';
import { useSession } from '../../hooks/sessions/useSession';

const STAGES = { lobby: Lobby, active: Room, finished: Results };
const EXPIRED_TEXTS = {
  title: 'This session has closed',
  message: 'The host cancelled it, or nobody started it within two hours.',
};
const REMOVED_TEXTS = {
  title: 'The host removed you',
  message: 'You can come back if they invite you again.',
};

function SessionStage({ session }) {
  const connection = useRoomConnection(session);
  const Stage = STAGES[session.state];
  return (
    <>
      {isSessionOpen(session) && <KeepAwake />}
      <Stage session={session} connection={connection} />
    </>
  );
}

export default function SessionScreen({ route }) {
  const { data: session, error, refetch } = useSession(route.params.sessionId);
  if (session?.isRemoved || session?.state === 'expired') {
    return (
      <Screen title="Session" scrolls>
        <SessionUnavailable {...(session.isRemoved ? REMOVED_TEXTS : EXPIRED_TEXTS)} />
      </Screen>
    );
  }
  // A guest who signs in is sent their finished session without results, as it is no longer theirs.
  const lacksResults = session?.state === 'finished' && !session.results;
  if (!session || lacksResults || error?.code === 'not_found') {
    return <SessionLoading error={error} onRetry={refetch} />;
  }
  return <SessionStage key={session.id} session={session} />;
}
