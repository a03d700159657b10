import { useEffect } from 'react';
import SessionLoading from '../../components/sessions/SessionLoading';
import { useJoinSession } from '../../hooks/sessions/useSession';

/** Where a shared link lands: it takes a seat, and then gives way to the session. */
export default function JoinLinkScreen({ navigation, route }) {
  const { code } = route.params;
  const { mutate: joinSession, error } = useJoinSession(({ id }) =>
    navigation.popTo('Session', { sessionId: id }),
  );

  useEffect(() => joinSession(code), [joinSession, code]);

  return <SessionLoading error={error} onRetry={() => joinSession(code)} />;
}
